import type { ApiClient, ApiSchemas } from '@/api/client';

/** The optional features that the server is configured for. */
export type Capabilities = ApiSchemas['Capabilities'];

export async function getCapabilities(client: ApiClient, signal?: AbortSignal): Promise<Capabilities> {
  const response = await client.get<Capabilities>('/capabilities', { signal });
  return response.data;
}
