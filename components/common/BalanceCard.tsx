import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { FittedText } from './FittedText';
import { type StatusTone, TONE_BACKGROUND_CLASSES } from './theme';

interface BalanceCardProps {
  label: string;
  amount: string;
  caption?: string;
  tone: StatusTone;
}

/** The tinted card at the top of a ledger: who owes, and how much. */
export function BalanceCard({ label, amount, caption, tone }: BalanceCardProps): ReactElement {
  return (
    <View accessible className={`rounded-3xl px-4 py-3 ${TONE_BACKGROUND_CLASSES[tone]}`}>
      <AppText variant="strong" tone={tone} className="text-center">
        {label}
      </AppText>
      <FittedText variant="display" tone={tone} className="text-center">
        {amount}
      </FittedText>
      {caption ? (
        <AppText variant="caption" className="text-center">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}
