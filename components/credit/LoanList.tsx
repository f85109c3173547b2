import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { IconDisc } from '@/components/common/IconDisc';
import { ListRow } from '@/components/common/ListRow';
import { RowValue } from '@/components/common/RowValue';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { Loan } from '@/domain/entities';

export function LoanList({ loans }: { loans: Loan[] }): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();

  function renderLoan({
    id,
    lender,
    instalmentPaise,
    frequency,
    outstandingPaise,
    isClosed,
    syncState,
  }: Loan): ReactElement {
    return (
      <ListRow
        key={id}
        leading={<IconDisc icon="bank-outline" size={40} />}
        title={lender}
        subtitle={
          isClosed ? null : t('credit.loans.outstandingAmount', { amount: format.rupees(outstandingPaise) })
        }
        syncState={syncState}
        trailing={
          isClosed ? (
            <Badge label={t('credit.loans.closed')} />
          ) : (
            <RowValue
              value={format.rupees(instalmentPaise)}
              caption={t(`credit.loans.frequencies.${frequency}`)}
            />
          )
        }
        onPress={() => navigation.navigate('LoanForm', { loanId: id })}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t('credit.loans.title')}
        action={{
          label: t('credit.loans.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('LoanForm'),
        }}
      />
      {loans.length > 0 ? (
        <View className="-mt-2">{loans.map(renderLoan)}</View>
      ) : (
        <Banner icon="bank-outline" message={t('credit.loans.empty')} />
      )}
    </>
  );
}
