import type { ApiClient, ApiSchemas } from '@/api/client';

export async function requestOtp(client: ApiClient, request: ApiSchemas['OtpRequest']): Promise<void> {
  await client.post('/auth/otp/request', request);
}

export async function verifyOtp(
  client: ApiClient,
  verification: ApiSchemas['OtpVerification'],
): Promise<ApiSchemas['SignInResponse']> {
  const response = await client.post<ApiSchemas['SignInResponse']>('/auth/otp/verify', verification);
  return response.data;
}

export async function refreshToken(client: ApiClient): Promise<string> {
  const response = await client.post<ApiSchemas['RefreshResponse']>('/auth/refresh');
  return response.data.token;
}

export async function revokeCurrentDevice(client: ApiClient): Promise<void> {
  await client.post('/auth/sign-out');
}
