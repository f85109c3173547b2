import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Icon } from '@/components/common/Icon';
import type { Tone } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';
import type { BusinessDate } from '@/domain/dates';

export type WageDayState = 'available' | 'selected' | 'posted' | 'future';

const APPEARANCES: Record<WageDayState, { className: string; tone: Tone }> = {
  available: { className: 'border-border-strong bg-background', tone: 'neutral' },
  selected: { className: 'border-navigation-background bg-navigation-background', tone: 'inverse' },
  posted: { className: 'border-success-background bg-success-background', tone: 'success' },
  future: { className: 'border-background bg-background', tone: 'secondary' },
};

interface WageDayProps {
  date: BusinessDate;
  /** Shown above the day when the calendar has no weekday columns. */
  weekday?: string;
  state: WageDayState;
  onPress: () => void;
}

export function WageDay({ date, weekday, state, onPress }: WageDayProps): ReactElement {
  const { format } = useLocalizer();
  const { className, tone } = APPEARANCES[state];
  return (
    <Touchable
      role="checkbox"
      aria-label={format.date(date)}
      aria-checked={state === 'selected' || state === 'posted'}
      disabled={state === 'posted' || state === 'future'}
      onPress={() => onPress()}
      className="flex-1 p-0.5"
    >
      <View className={`grow items-center justify-center rounded-xl border ${className}`}>
        {weekday ? (
          <AppText variant="tab" tone={tone}>
            {weekday}
          </AppText>
        ) : null}
        <AppText variant={state === 'future' ? 'caption' : 'label'} tone={tone}>
          {Number(date.slice(8))}
        </AppText>
        {state === 'posted' && <Icon name="check" size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}
