import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a 48 dp minimum target, a role and press feedback. */
export function Touchable({
  className = '',
  role = 'button',
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <Pressable
      role={role}
      className={`min-h-12 min-w-12 active:opacity-60 ${className}`}
      {...pressableProps}
    />
  );
}
