import type { ApiClient, ApiSchemas } from '@/api/client';

export type BackupEmailStatus = ApiSchemas['BackupEmailStatus'];

export async function getBackupEmail(client: ApiClient): Promise<BackupEmailStatus> {
  const response = await client.get<BackupEmailStatus>('/backup/email');
  return response.data;
}

export async function requestBackupEmailCode(
  client: ApiClient,
  request: ApiSchemas['BackupEmailRequest'],
): Promise<void> {
  await client.post('/backup/email/request', request);
}

export async function verifyBackupEmailCode(
  client: ApiClient,
  verification: ApiSchemas['BackupEmailVerification'],
): Promise<BackupEmailStatus> {
  const response = await client.post<BackupEmailStatus>('/backup/email/verify', verification);
  return response.data;
}

export async function deleteBackupEmail(client: ApiClient): Promise<void> {
  await client.delete('/backup/email');
}
