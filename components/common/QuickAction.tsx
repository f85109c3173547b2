import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface QuickActionProps {
  label: string;
  onPress: () => void;
  /** An `Illustration` or an `IconDisc`. */
  children: ReactNode;
}

/** A round picture above its label. Siblings in a `flex-row` share the width equally. */
export function QuickAction({ label, onPress, children }: QuickActionProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} className="flex-1 items-center gap-1">
      {children}
      <AppText variant="label" className="self-stretch text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
