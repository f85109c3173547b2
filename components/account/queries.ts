import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listDevices, type SignedInDevice } from '@/api/account';
import { type ComparedField, compareVersions } from '@/components/account/records/compareVersions';
import { createRecordDescriber, type RecordDescription } from '@/components/account/records/describeRecord';
import { useApiClient } from '@/components/account/useAccountManager';
import { type PagedQuery, useLedgerPages, useLedgerQuery } from '@/components/common/hooks/useLedgerQuery';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { type ConflictVersion, type ConflictVersions, findConflictVersions } from '@/sync/conflictVersions';
import { listUnresolvedRecords, type UnresolvedRecord } from '@/sync/unresolvedRecords';

export interface DescribedIssue extends UnresolvedRecord {
  description: RecordDescription;
}

export interface DescribedVersion extends ConflictVersion {
  fields: ComparedField[];
}

export interface DescribedConflict extends ConflictVersions {
  versions: DescribedVersion[];
  description: RecordDescription;
}

export function useSyncIssues(): PagedQuery<DescribedIssue> {
  const localizer = useLocalizer();
  return useLedgerPages<DescribedIssue, string>(['syncIssues', localizer.language], (ledger, cursor) => {
    const { items, nextCursor } = listUnresolvedRecords(ledger, cursor);
    const describeRecord = createRecordDescriber(
      ledger,
      items.map((item) => item.record),
      localizer,
    );
    return {
      items: items.map((item) => ({ ...item, description: describeRecord(item.record) })),
      nextCursor,
    };
  });
}

export function useConflict(recordId: string): UseQueryResult<DescribedConflict | null> {
  const localizer = useLocalizer();
  return useLedgerQuery(['conflict', recordId, localizer.language], (ledger) => {
    const conflict = findConflictVersions(ledger, recordId);
    if (!conflict) return null;
    const describeRecord = createRecordDescriber(ledger, conflict.versions, localizer);
    const descriptionsByVersion = new Map(
      conflict.versions.map((version) => [version, describeRecord(version)]),
    );
    const descriptions = [...descriptionsByVersion.values()];
    return {
      ...conflict,
      description: describeRecord(conflict.localRecord),
      versions: [...descriptionsByVersion].map(([version, description]) => ({
        ...version,
        fields: compareVersions(description, descriptions),
      })),
    };
  });
}

export function useDevices(): UseQueryResult<SignedInDevice[]> {
  const client = useApiClient();
  return useQuery({ queryKey: ['devices'], queryFn: () => listDevices(client), gcTime: 0 });
}
