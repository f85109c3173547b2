import type { IconName } from './Icon';

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export interface IconAction extends Action {
  icon: IconName;
}
