import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Action } from './action';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';
import { Icon } from './Icon';
import { type Tone, TONE_COLORS } from './theme';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'accent' | 'outline' | 'danger';

const APPEARANCES: Record<ButtonVariant | 'disabled', { className: string; tone: Tone }> = {
  primary: { className: 'bg-button-background', tone: 'inverse' },
  accent: { className: 'bg-accent', tone: 'neutral' },
  outline: { className: 'border border-text bg-background', tone: 'neutral' },
  danger: { className: 'bg-danger', tone: 'inverse' },
  disabled: { className: 'bg-border', tone: 'secondary' },
};

interface ButtonProps extends Action {
  /** `accent` is the gradient that marks a screen's main step. */
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  className = '',
}: ButtonProps): ReactElement {
  const appearance = APPEARANCES[isDisabled ? 'disabled' : variant];
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center justify-center gap-2 overflow-hidden rounded-[28px] py-1 ${isNarrow ? 'px-2' : 'px-3'} ${appearance.className} ${className}`}
    >
      {variant === 'accent' && !isDisabled && <Gradient from="accent-bright" to="accent" />}
      {isLoading && <ActivityIndicator color={TONE_COLORS[appearance.tone]} aria-hidden />}
      {icon && !isLoading && !isNarrow && <Icon name={icon} size={22} tone={appearance.tone} />}
      <AppText variant="strong" tone={appearance.tone} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
