import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';
import type { Tone } from './theme';

/** The longest value, in characters, that fits half of a 320 dp screen at heading size. */
const MAX_HEADING_LENGTH = 9;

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
      <AppText variant={value.length > MAX_HEADING_LENGTH ? 'strong' : 'heading'} tone={tone}>
        {value}
      </AppText>
    </Card>
  );
}
