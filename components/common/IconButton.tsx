import type { ReactElement } from 'react';

import type { IconAction } from './action';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round grey button. `label` is read by screen readers only. */
export function IconButton({ label, icon, onPress }: IconAction): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="h-12 w-12 items-center justify-center rounded-full bg-surface"
    >
      <Icon name={icon} />
    </Touchable>
  );
}
