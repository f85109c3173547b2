import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  /** Shown before the label while the chip is not selected. */
  leading?: ReactNode;
  /** Shows a chevron: the chip opens a sheet. */
  hasMenu?: boolean;
}

/** With `isSelected` and no menu, the chip is one of a set of radio options; otherwise it is a button. */
export function Chip({
  label,
  isSelected,
  onPress,
  leading,
  hasMenu = false,
  onLayout,
}: ChipProps): ReactElement {
  const isRadio = isSelected !== undefined && !hasMenu;
  const tone = isSelected ? 'inverse' : 'neutral';
  const colorClassName = isSelected
    ? 'border-navigation-background bg-navigation-background'
    : 'border-border-strong bg-background';
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? isSelected : undefined}
      aria-label={label}
      onPress={() => onPress()}
      onLayout={onLayout}
      className={`max-w-72 flex-row items-center justify-center gap-1.5 rounded-3xl border px-4 py-1 ${colorClassName}`}
    >
      {isRadio && isSelected ? <Icon name="check" size={18} tone={tone} /> : leading}
      <AppText variant="label" tone={tone} className="shrink">
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={18} tone={tone} />}
    </Touchable>
  );
}
