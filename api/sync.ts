import type { ApiClient, ApiSchemas } from '@/api/client';

/** The record format of this release. Increment it with any change to a payload schema. */
export const FORMAT_VERSION = 1;

/** The server's limit for one push. */
export const MAX_PUSH_RECORD_COUNT = 500;

const SYNC_REQUEST_CONFIG = {
  headers: { 'X-Format-Version': FORMAT_VERSION },
  // A full batch is about 250 kB, which takes over a minute on a 2G connection.
  timeout: 90_000,
};

export async function pushRecords(
  client: ApiClient,
  records: ApiSchemas['PushRecord'][],
  signal?: AbortSignal,
): Promise<ApiSchemas['PushResult'][]> {
  const request: ApiSchemas['PushRequest'] = { records };
  const response = await client.post<ApiSchemas['PushResponse']>('/sync/push', request, {
    ...SYNC_REQUEST_CONFIG,
    signal,
  });
  return response.data.results;
}

/** Fetches the page after `cursor`, or the first page when `cursor` is `null`. */
export async function pullRecords(
  client: ApiClient,
  cursor: string | null,
  signal?: AbortSignal,
): Promise<ApiSchemas['PullResponse']> {
  const response = await client.get<ApiSchemas['PullResponse']>('/sync/pull', {
    ...SYNC_REQUEST_CONFIG,
    params: { since: cursor },
    signal,
  });
  return response.data;
}
