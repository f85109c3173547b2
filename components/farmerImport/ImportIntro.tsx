import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenIntro } from '@/components/account/ScreenIntro';
import type { TextVariant } from '@/components/common/AppText';
import { FittedText } from '@/components/common/FittedText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SectionHeader } from '@/components/common/SectionHeader';

const EXAMPLE_DUE_PAISE = 1_250_000;

function ExampleRow({ cells, variant }: { cells: string[]; variant: TextVariant }): ReactElement {
  return (
    <View className="flex-row gap-2 px-3 py-2.5">
      {cells.map((cell) => (
        <FittedText key={cell} variant={variant} className="flex-1">
          {cell}
        </FittedText>
      ))}
    </View>
  );
}

export function ImportIntro(): ReactElement {
  const { t, format } = useLocalizer();
  return (
    <ScrollBody>
      <ScreenIntro
        illustration="clipboard"
        title={t('farmerImport.heading')}
        message={t('farmerImport.message')}
      />
      <SectionHeader title={t('farmerImport.example.title')} />
      <View className="overflow-hidden rounded-2xl border border-border">
        <View className="bg-success-background">
          <ExampleRow
            variant="label"
            cells={[t('common.name'), t('common.village'), t('terms.adjustmentKinds.opening_due')]}
          />
        </View>
        <ExampleRow
          variant="body"
          cells={[
            t('farmerImport.example.name'),
            t('farmerImport.example.village'),
            format.rupees(EXAMPLE_DUE_PAISE),
          ]}
        />
      </View>
    </ScrollBody>
  );
}
