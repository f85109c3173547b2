import type { ReactElement } from 'react';

import type { Action } from './action';
import { Icon } from './Icon';
import { FLOATING_SHADOW } from './theme';
import { Touchable } from './Touchable';

/** The bottom padding, in dp, that lets the last row of a list scroll clear of the button. */
export const FAB_CLEARANCE = 96;

export function Fab({ label, icon = 'plus', onPress }: Action): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={FLOATING_SHADOW}
      className="absolute bottom-4 right-4 h-16 w-16 items-center justify-center rounded-full bg-navigation-background"
    >
      <Icon name={icon} size={30} tone="inverse" />
    </Touchable>
  );
}
