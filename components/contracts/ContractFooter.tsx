import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ContractSummary } from '@/db/repositories/contractSummaries';
import { listContractActions } from '@/domain/contractState';
import { listLockViolations } from '@/domain/contractTerms';
import type { Contract } from '@/domain/entities';

import { useContractActions } from './useContractActions';

export function DraftFooter({ contract }: { contract: Contract }): ReactElement {
  const { t } = useLocalizer();
  const actions = useContractActions(contract);
  return (
    <Columns>
      <Button {...actions.edit} label={t('common.edit')} variant="outline" />
      <Button {...actions.lock} variant="accent" isDisabled={listLockViolations(contract).length > 0} />
    </Columns>
  );
}

/** Offers the agreement, and the payment that is due next. */
export function ContractFooter({ contract, state }: ContractSummary): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { recordToken } = useContractActions(contract);
  const { id: contractId, farmerId } = contract;
  const isTokenDue = listContractActions(state).includes('recordToken');

  function openPaymentForm(): void {
    const milestone = state.milestones.find(({ unpaidPaise }) => unpaidPaise > 0);
    const amountPaise = milestone?.unpaidPaise ?? state.closingUnpaidPaise;
    navigation.navigate('PaymentForm', { farmerId, contractId, milestoneId: milestone?.id, amountPaise });
  }

  return (
    <Columns>
      <Button
        label={t('contracts.agreement.title')}
        className="grow"
        onPress={() => navigation.navigate('Agreement', { contractId })}
      />
      {isTokenDue && (
        <Button label={recordToken.label} variant="accent" className="grow" onPress={recordToken.onPress} />
      )}
      {!isTokenDue && state.unpaidPaise > 0 && (
        <Button
          label={t('contracts.addPayment')}
          variant="accent"
          className="grow"
          onPress={openPaymentForm}
        />
      )}
    </Columns>
  );
}
