import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ImplementKind } from '@/domain/entities';

import { ImplementIcon } from './ImplementIcon';

const ICON_SIZE_RATIO = 0.7;

/** `size` is the disc's diameter in dp. */
export function ImplementDisc({ kind, size }: { kind: ImplementKind; size: number }): ReactElement {
  return (
    <View
      style={{ width: size, height: size }}
      className="items-center justify-center self-center rounded-full bg-success-background"
    >
      <ImplementIcon kind={kind} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  );
}
