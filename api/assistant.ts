import type { ApiClient, ApiSchemas } from '@/api/client';
import type { Language } from '@/domain/language';

export type ExtractedSession = ApiSchemas['ExtractedSession'];
export type ScanResult = ApiSchemas['ScanResult'];
export type AdvisorRequest = ApiSchemas['AdvisorRequest'];
export type AdvisorAnswer = ApiSchemas['AdvisorAnswer'];
export type AdvisorMessage = ApiSchemas['AdvisorMessage'];
export type AdvisorTopic = ApiSchemas['AdvisorTopic'];
export type AuditRequest = ApiSchemas['AuditRequest'];
export type AuditReport = ApiSchemas['AuditReport'];
export type AuditTip = ApiSchemas['AuditTip'];

export const SCAN_DOCUMENT_TYPES = ['fuel_bill', 'job_slip'] as const;
export type ScanDocumentType = (typeof SCAN_DOCUMENT_TYPES)[number];

interface ScanRequest {
  image: Blob;
  documentType: ScanDocumentType;
  language: Language;
}

export async function parseTranscript(
  client: ApiClient,
  request: ApiSchemas['VoiceParseRequest'],
): Promise<ExtractedSession> {
  const response = await client.post<ExtractedSession>('/ai/voice-parse', request);
  return response.data;
}

export async function scanDocument(
  client: ApiClient,
  { image, documentType, language }: ScanRequest,
): Promise<ScanResult> {
  const form = new FormData();
  form.append('documentType', documentType);
  form.append('language', language);
  form.append('image', image);
  const response = await client.postForm<ScanResult>('/ai/scan', form);
  return response.data;
}

export async function askAdvisor(client: ApiClient, request: AdvisorRequest): Promise<AdvisorAnswer> {
  const response = await client.post<AdvisorAnswer>('/ai/advisor', request);
  return response.data;
}

export async function auditBusiness(client: ApiClient, request: AuditRequest): Promise<AuditReport> {
  const response = await client.post<AuditReport>('/ai/audit', request);
  return response.data;
}
