import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';
import { FittedText } from './FittedText';
import type { Tone } from './theme';

interface StatTileProps {
  label: string;
  value: string;
  tone?: Tone;
  onPress?: () => void;
}

export function StatTile({ label, value, tone, onPress }: StatTileProps): ReactElement {
  return (
    <Card onPress={onPress} className="grow justify-between">
      <AppText variant="caption">{label}</AppText>
      <FittedText variant="heading" tone={tone}>
        {value}
      </FittedText>
    </Card>
  );
}
