import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string | null;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. Its outline and tick stay readable in sunlight, unlike the system's pale track. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={hint ?? undefined}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-3 py-1"
    >
      <View className="flex-1">
        <AppText variant="strong">{label}</AppText>
        {hint ? <AppText variant="caption">{hint}</AppText> : null}
      </View>
      <View
        className={`h-8 w-14 justify-center rounded-full border-2 px-0.5 ${isOn ? 'items-end border-primary bg-primary' : 'items-start border-border-strong bg-surface'}`}
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-full ${isOn ? 'bg-background' : 'bg-border-strong'}`}
        >
          {isOn && <Icon name="check" size={16} tone="primary" />}
        </View>
      </View>
    </Touchable>
  );
}
