import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DescribedVersion } from '@/components/account/queries';
import type { ComparedField } from '@/components/account/records/compareVersions';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { DetailRow } from '@/components/common/DetailRow';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { Icon } from '@/components/common/Icon';
import { SplitRow } from '@/components/common/SplitRow';
import { CARD_SHADOW } from '@/components/common/theme';
import { Touchable } from '@/components/common/Touchable';

function FieldRow({ field: { label, value, isDifferent } }: { field: ComparedField }): ReactElement {
  const tone = isDifferent ? 'warning' : 'neutral';
  return (
    <View className={`rounded-xl px-2.5 py-0.5 ${isDifferent ? 'bg-warning-background' : ''}`}>
      <DetailRow label={label} value={value ?? '—'} tone={tone} />
    </View>
  );
}

interface VersionCardProps {
  version: DescribedVersion;
  badgeLabel: string | null;
  isSelected: boolean;
  onSelect: () => void;
}

/** One version of a record in conflict, with the fields that differ highlighted. */
export function VersionCard({ version, badgeLabel, isSelected, onSelect }: VersionCardProps): ReactElement {
  const { t, format } = useLocalizer();
  const today = useToday();
  const { updatedAt, deleted, fields, isFromThisDevice } = version;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={CARD_SHADOW}
      className={`gap-1 rounded-2xl bg-background ${isSelected ? 'border-2 border-primary p-[13px]' : 'border border-border p-3.5'}`}
    >
      <View className="flex-row items-center gap-3 pb-1">
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={28}
          tone={isSelected ? 'primary' : 'secondary'}
        />
        <SplitRow
          className="flex-1"
          trailing={badgeLabel !== null && <Badge tone="success" label={badgeLabel} />}
        >
          <AppText variant="strong">
            {t(isFromThisDevice ? 'account.thisPhone' : 'account.otherPhone')}
          </AppText>
          <AppText variant="caption">{format.relativeDateTime(new Date(updatedAt), today)}</AppText>
        </SplitRow>
      </View>
      {deleted ? (
        <View className="flex-row items-center gap-2 rounded-xl bg-danger-background px-2.5 py-1.5">
          <Icon name="trash-can-outline" size={20} tone="danger" />
          <AppText variant="strong" tone="danger" className="flex-1">
            {t('common.deleted')}
          </AppText>
        </View>
      ) : (
        fields.map((field) => <FieldRow key={field.key} field={field} />)
      )}
    </Touchable>
  );
}
