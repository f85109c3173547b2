import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { DescribedConflict, DescribedVersion } from '@/components/account/queries';
import { VersionCard } from '@/components/account/VersionCard';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Footer } from '@/components/common/Footer';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { ScrollBody } from '@/components/common/ScrollBody';

interface ConflictChoiceProps {
  conflict: DescribedConflict;
  onKeep: (version: DescribedVersion) => void;
}

function getButtonLabel({ deleted, fields }: DescribedVersion, t: TFunction): string {
  if (deleted) return t('common.delete');
  const amount = fields.find((field) => field.key === 'amountPaise' && field.isDifferent)?.value;
  return amount ? t('account.conflict.keepAmount', { amount }) : t('account.conflict.keep');
}

/** Lists every version, newest first, with the newest preselected. */
export function ConflictChoice({
  conflict: { description, versions },
  onKeep,
}: ConflictChoiceProps): ReactElement {
  const { t, format } = useLocalizer();
  const [chosenQueueIndex, setChosenQueueIndex] = useState<number | null>(null);
  const [newestVersion] = versions;
  const chosenVersion = versions.find((version) => version.queueIndex === chosenQueueIndex) ?? newestVersion;
  const hasTwoVersions = versions.length === 2;
  const isFromTwoDevices = hasTwoVersions && versions.some((version) => !version.isFromThisDevice);
  const hasVisibleDifference = versions.some(
    ({ deleted, fields }) => deleted || fields.some((field) => field.isDifferent),
  );
  const newestLabel = t(hasTwoVersions ? 'account.conflict.newer' : 'account.conflict.newest');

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
          {isFromTwoDevices ? (
            <AppText tone="secondary" className="text-center">
              {t('account.conflict.changedTwice')}
            </AppText>
          ) : (
            <AppText variant="strong" tone="warning" className="text-center">
              {t('account.conflict.keepOneOf', { versionTotal: format.number(versions.length) })}
            </AppText>
          )}
        </View>
        <View role="radiogroup" className="gap-3">
          {versions.map((version) => (
            <VersionCard
              key={version.queueIndex}
              version={version}
              badgeLabel={version === newestVersion ? newestLabel : null}
              isSelected={version === chosenVersion}
              onSelect={() => setChosenQueueIndex(version.queueIndex)}
            />
          ))}
        </View>
        {!hasVisibleDifference && <Banner message={t('account.conflict.linksDiffer')} />}
      </ScrollBody>
      {chosenVersion && (
        <Footer>
          <Button label={getButtonLabel(chosenVersion, t)} onPress={() => onKeep(chosenVersion)} />
        </Footer>
      )}
    </>
  );
}
