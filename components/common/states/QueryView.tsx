import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';
import { Skeleton, type SkeletonLayout } from './Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: SkeletonLayout;
  /** Replaces `NotFoundState` where `null` does not mean a deleted record. */
  notFound?: ReactNode;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Renders a query's loading, error and not-found (`null`) states, and otherwise its data. */
export function QueryView<Data>({
  query,
  skeleton = 'detail',
  notFound = <NotFoundState />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, isError, refetch } = query;
  if (isError) return <ErrorState onRetry={refetch} />;
  if (data === undefined) return <Skeleton layout={skeleton} />;
  if (data === null) return notFound;
  return children(data);
}
