import type { ApiClient, ApiSchemas } from '@/api/client';

export type SignedInDevice = ApiSchemas['Device'];

export async function listDevices(client: ApiClient): Promise<SignedInDevice[]> {
  const response = await client.get<ApiSchemas['DeviceList']>('/devices');
  return response.data.devices;
}

export async function revokeDevice(client: ApiClient, deviceId: string): Promise<void> {
  await client.delete(`/devices/${encodeURIComponent(deviceId)}`);
}

export async function deleteCloudAccount(client: ApiClient): Promise<void> {
  await client.delete('/account');
}
