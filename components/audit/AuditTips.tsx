import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { auditBusiness } from '@/api/assistant';
import { useApiClient } from '@/components/account/useAccountManager';
import { AssistantErrorState } from '@/components/assistant/AssistantErrorState';
import { buildAuditRequest } from '@/components/audit/buildAuditRequest';
import { TipCard } from '@/components/audit/TipCard';
import { Banner } from '@/components/common/Banner';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Skeleton } from '@/components/common/states/Skeleton';

/** The tips are requested again whenever the owner returns from acting on one. */
export function AuditTips(): ReactElement {
  const { t, language } = useLocalizer();
  const client = useApiClient();
  const ledger = useLedger();
  const {
    data: report,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['audit', language],
    queryFn: () => auditBusiness(client, buildAuditRequest(ledger, language)),
    enabled: useIsFocused(),
    gcTime: 0,
  });

  if (error && !isFetching) return <AssistantErrorState error={error} onRetry={refetch} />;
  if (!report) return <Skeleton layout="cards" />;
  return (
    <>
      {report.summary ? <Banner icon="lightbulb-on-outline" message={report.summary} /> : null}
      <SectionHeader title={t('audit.tipsTitle')} />
      {report.tips.map((tip, index) => (
        <TipCard key={index} tip={tip} rank={index + 1} />
      ))}
    </>
  );
}
