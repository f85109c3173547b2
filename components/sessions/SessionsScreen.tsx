import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useToday } from '@/components/common/hooks/useToday';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchBox } from '@/components/common/SearchBox';
import { EmptyState } from '@/components/common/states/EmptyState';
import { NoResultsState } from '@/components/common/states/NoResultsState';
import { useHasSessions, useSessions } from '@/components/sessions/queries';
import { NO_FILTERS, SessionFilterBar } from '@/components/sessions/SessionFilterBar';
import { SessionRow } from '@/components/sessions/SessionRow';

export function SessionsScreen(): ReactElement {
  const { t, format } = useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const sessionsQuery = useSessions({ ...filters, search });
  const { data: hasSessions = true } = useHasSessions();
  const hasFilters = Object.values(filters).some((value) => value !== null);
  const isFirstUse = !hasSessions && !hasFilters && search === '';

  const openForm = (): void => navigation.navigate('SessionForm');
  const clearAction = { label: t('sessions.clearFilters'), onPress: () => setFilters(NO_FILTERS) };
  const emptyState = isFirstUse ? (
    <EmptyState
      illustration="ledger"
      title={t('sessions.empty.title')}
      message={t('sessions.empty.message')}
      action={{ label: t('sessions.empty.action'), icon: 'plus', onPress: openForm }}
    />
  ) : (
    <NoResultsState action={hasFilters ? clearAction : undefined} />
  );

  return (
    <Screen
      title={t('common.tabs.sessions')}
      avoidsKeyboard
      hasBackButton={false}
      headerAction={{
        icon: 'timer-outline',
        label: t('timer.title'),
        onPress: () => navigation.navigate('WorkTimer'),
      }}
      fab={isFirstUse ? undefined : { label: t('sessions.new'), onPress: openForm }}
      hasAdBanner={!isFirstUse}
    >
      {!isFirstUse && (
        <View className="gap-2 px-4 pb-1">
          <SearchBox placeholder={t('search.placeholder')} onSearch={setSearch} />
          <SessionFilterBar filters={filters} onChange={setFilters} />
        </View>
      )}
      <PagedList
        scrollResetKey={JSON.stringify([search, filters])}
        query={sessionsQuery}
        getKey={(session) => session.id}
        getSectionTitle={(session) => format.relativeDate(session.date, today)}
        renderRow={(session) => <SessionRow session={session} />}
        empty={emptyState}
        hasFab
      />
    </Screen>
  );
}
