import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { type IllustrationName, ILLUSTRATIONS } from './illustrations';

interface IllustrationProps {
  name: IllustrationName;
  /** The disc's diameter in dp. */
  size?: number;
}

export function Illustration({ name, size = 64 }: IllustrationProps): ReactElement {
  const imageSize = Math.round(size * 0.58);
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderWidth: Math.round(size / 20) }}
      className="items-center justify-center rounded-full border-illustration-border bg-illustration-background"
    >
      <Image source={ILLUSTRATIONS[name]} style={{ width: imageSize, height: imageSize }} />
    </View>
  );
}
