import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';
import { Touchable } from './Touchable';

interface QuickActionProps {
  label: string;
  onPress: () => void;
  /** An `Illustration` or an `IconDisc`. */
  children: ReactNode;
}

export function QuickActionRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="-mx-2 flex-row flex-wrap gap-y-3">{children}</View>;
}

/** A round picture above its label, in a `QuickActionRow`. A narrow layout holds two per line. */
export function QuickAction({ label, onPress, children }: QuickActionProps): ReactElement {
  const widthClassName = useIsNarrowLayout() ? 'w-1/2 grow' : 'flex-1';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className={`items-center gap-1 px-px ${widthClassName}`}
    >
      {children}
      <AppText variant="label" className="self-stretch text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
