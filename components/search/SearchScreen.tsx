import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchBox } from '@/components/common/SearchBox';
import { EmptyState } from '@/components/common/states/EmptyState';
import { truncateText } from '@/components/common/truncateText';
import { FarmerRow } from '@/components/farmers/FarmerRow';
import { useSearchResults, type SearchResult } from '@/components/search/queries';
import { SessionRow } from '@/components/sessions/SessionRow';

const NOTE_EXCERPT_LENGTH = 80;

export function SearchScreen(): ReactElement {
  const { t, format } = useLocalizer();
  const today = useToday();
  const [query, setQuery] = useState('');
  const resultsQuery = useSearchResults(query);
  const farmersTitle = t(query === '' ? 'search.recentFarmers' : 'common.tabs.farmers');

  function renderResult({ kind, record }: SearchResult): ReactElement {
    if (kind === 'farmer') return <FarmerRow farmer={record} />;
    return (
      <SessionRow
        session={record}
        subtitle={`${format.relativeDate(record.date, today)} · ${truncateText(record.note ?? '', NOTE_EXCERPT_LENGTH)}`}
      />
    );
  }

  return (
    <Screen title={t('common.search')} avoidsKeyboard>
      <View className="px-4 pb-1">
        <SearchBox autoFocus placeholder={t('search.placeholder')} onSearch={setQuery} />
      </View>
      <PagedList
        scrollResetKey={query}
        query={resultsQuery}
        getKey={({ record }) => record.id}
        getSectionTitle={({ kind }) => (kind === 'farmer' ? farmersTitle : t('common.tabs.sessions'))}
        renderRow={renderResult}
        empty={
          // The wrapper keeps the message at the top, clear of the keyboard.
          <View>
            <EmptyState
              isCompact
              illustration="search"
              title={t(query === '' ? 'search.title' : 'common.noResults.title')}
              message={t('search.hint')}
            />
          </View>
        }
      />
    </Screen>
  );
}
