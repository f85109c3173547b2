import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { Contract } from '@/domain/entities';

export function ContractTermsCard({ contract }: { contract: Contract }): ReactElement {
  const { t, format } = useLocalizer();
  const terms = [
    { label: t('contracts.fields.title'), text: contract.title },
    { label: t('contracts.fields.date'), text: format.date(contract.date) },
    {
      label: t('contracts.fields.dieselSupplier'),
      text: t(`contracts.dieselSuppliers.${contract.dieselSupplier}`),
    },
    { label: t('contracts.fields.land'), text: contract.landDescription },
    { label: t('contracts.fields.scope'), text: contract.scope },
  ].filter(({ text }) => text !== null);

  return (
    <Card className="gap-2">
      {terms.map(({ label, text }) => (
        <View key={label} accessible>
          <AppText variant="caption">{label}</AppText>
          <AppText>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}
