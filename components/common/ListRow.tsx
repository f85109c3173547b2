import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { SyncState } from '@/domain/entities';

import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';
import { SplitRow } from './SplitRow';
import { SyncMark } from './SyncMark';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** A string, or nested `AppText` spans. */
  subtitle?: ReactNode;
  /** An `Avatar`, `DateBlock` or `IconDisc`. */
  leading?: ReactNode;
  /** A `RowValue` or `Badge`. It is part of the row's press target. */
  trailing?: ReactNode;
  /** `IconButton`s beside the row's press target, so that screen readers reach each one. */
  actions?: ReactNode;
  syncState?: SyncState;
  hasChevron?: boolean;
  hasDivider?: boolean;
  onPress?: () => void;
}

const CONTENT_CLASS_NAME = 'min-h-16 flex-row items-center gap-3 py-2.5';

/** A list row without side gutters; `PagedList` and `ScrollBody` supply them. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  actions,
  syncState,
  hasChevron = false,
  hasDivider = true,
  onPress,
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const content = (
    <>
      {leading}
      <SplitRow trailing={!isNarrow && trailing} className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <AppText variant="strong" numberOfLines={3} className="shrink">
            {title}
          </AppText>
          {syncState && <SyncMark syncState={syncState} />}
        </View>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {isNarrow && trailing ? (
          <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2">{trailing}</View>
        ) : null}
      </SplitRow>
      {hasChevron && <Chevron />}
    </>
  );
  const body = onPress ? (
    <Touchable onPress={() => onPress()} className={CONTENT_CLASS_NAME}>
      {content}
    </Touchable>
  ) : (
    <View className={CONTENT_CLASS_NAME}>{content}</View>
  );

  return (
    <View className={hasDivider ? 'border-b border-border' : ''}>
      {actions ? (
        <SplitRow trailing={<View className="flex-row gap-2 py-2">{actions}</View>}>{body}</SplitRow>
      ) : (
        body
      )}
    </View>
  );
}
