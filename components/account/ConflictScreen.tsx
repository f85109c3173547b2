import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type DescribedConflict, useConflict } from '@/components/account/queries';
import { VersionCard } from '@/components/account/VersionCard';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Footer } from '@/components/common/Footer';
import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { QueryView } from '@/components/common/states/QueryView';
import { type ConflictSide, findConflict, getNewerSide, resolveConflict } from '@/sync/conflicts';

const SIDES: ConflictSide[] = ['local', 'server'];

interface ConflictChoiceProps extends DescribedConflict {
  onResolved: () => void;
}

function ConflictChoice({
  conflict,
  description,
  fields,
  hasDifferentFields,
  onResolved,
}: ConflictChoiceProps): ReactElement {
  const { t } = useLocalizer();
  const { runAction } = useFeedback();
  const ledger = useLedger();
  const [chosenSide, setChosenSide] = useState(getNewerSide(conflict));

  function getButtonLabel(): string {
    if (conflict[chosenSide].deleted) return t('common.delete');
    const amount = fields.find((field) => field.key === 'amountPaise' && field.local !== field.server);
    return amount
      ? t('account.conflict.keepAmount', { amount: amount[chosenSide] })
      : t('account.conflict.keep');
  }

  async function keepChosenSide(): Promise<void> {
    // The second tap of a double tap finds the conflict already resolved.
    if (!findConflict(ledger, conflict.local.id)) return;
    if (await runAction(() => resolveConflict(ledger, conflict, chosenSide), t('common.saved'))) onResolved();
  }

  return (
    <>
      <ScrollBody>
        <View>
          <AppText variant="strong" className="text-center">
            {description.title}
          </AppText>
          <AppText tone="secondary" className="text-center">
            {description.subtitle}
          </AppText>
          <AppText tone="secondary" className="text-center">
            {t('account.conflict.changedTwice')}
          </AppText>
        </View>
        <View role="radiogroup" className="gap-3">
          {SIDES.map((side) => (
            <VersionCard
              key={side}
              conflict={conflict}
              fields={fields}
              side={side}
              isSelected={side === chosenSide}
              onSelect={() => setChosenSide(side)}
            />
          ))}
        </View>
        {!hasDifferentFields && conflict.local.deleted === conflict.server.deleted && (
          <Banner message={t('account.conflict.linksDiffer')} />
        )}
      </ScrollBody>
      <Footer>
        <Button label={getButtonLabel()} onPress={keepChosenSide} />
      </Footer>
    </>
  );
}

export function ConflictScreen({ navigation, route }: ScreenProps<'Conflict'>): ReactElement {
  const { t } = useLocalizer();
  const conflictQuery = useConflict(route.params.recordId);
  // The query finds nothing once the conflict is resolved, so the last result stays while the screen slides away.
  const [resolvedConflict, setResolvedConflict] = useState<DescribedConflict | null>(null);

  function renderChoice(describedConflict: DescribedConflict): ReactElement {
    function leaveScreen(): void {
      setResolvedConflict(describedConflict);
      navigation.goBack();
    }
    return <ConflictChoice {...describedConflict} onResolved={leaveScreen} />;
  }

  const shownConflict = resolvedConflict ?? conflictQuery.data;
  return (
    <Screen title={t('account.conflict.title')}>
      {shownConflict ? (
        renderChoice(shownConflict)
      ) : (
        <QueryView query={conflictQuery}>{renderChoice}</QueryView>
      )}
    </Screen>
  );
}
