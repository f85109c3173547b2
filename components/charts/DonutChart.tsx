import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SplitRow } from '@/components/common/SplitRow';
import { COLORS, type ColorToken } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';

export interface Slice {
  label: string;
  /** Above 0. */
  value: number;
  valueText: string;
  color: ColorToken;
  onPress: () => void;
}

/** A ring above its legend, which carries each slice's share and value as text. */
export function DonutChart({ slices }: { slices: readonly Slice[] }): ReactElement {
  const { format } = useLocalizer();
  const total = slices.reduce((sum, slice) => sum + slice.value, 0);
  return (
    <View>
      <View aria-hidden pointerEvents="none" className="items-center py-2">
        <PieChart
          donut
          radius={72}
          innerRadius={44}
          data={slices.map(({ value, color }) => ({ value, color: COLORS[color] }))}
        />
      </View>
      {slices.map(({ label, value, valueText, color, onPress }) => (
        <Touchable key={label} onPress={onPress} className="flex-row items-center gap-2">
          <View className="h-4 w-4 rounded" style={{ backgroundColor: COLORS[color] }} />
          <SplitRow className="flex-1" trailing={<AppText variant="strong">{valueText}</AppText>}>
            <AppText>{`${label} · ${format.percent(value / total)}`}</AppText>
          </SplitRow>
        </Touchable>
      ))}
    </View>
  );
}
