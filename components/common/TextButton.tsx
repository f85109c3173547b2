import type { ReactElement } from 'react';

import type { Action } from './action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Tone } from './theme';
import { Touchable } from './Touchable';

interface TextButtonProps extends Action {
  tone?: Tone;
  /** Distinguishes the button from surrounding text of the same tone. */
  isUnderlined?: boolean;
  className?: string;
}

export function TextButton({
  label,
  icon,
  onPress,
  tone = 'primary',
  isUnderlined = false,
  className = '',
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className={`flex-row items-center gap-2 ${className}`}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="strong" tone={tone} className={`shrink py-1 ${isUnderlined ? 'underline' : ''}`}>
        {label}
      </AppText>
    </Touchable>
  );
}
