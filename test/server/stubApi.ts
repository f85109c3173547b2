import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { URL } from 'node:url';

import type { ApiSchemas } from '@/api/client';

export const STUB_OWNER = { ownerId: '7d0e5c1a-52b4-4d7e-9a3c-1f6b8e2d4c90', phone: '+919876543210' };

interface StubRequest {
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface StubResponse {
  status?: number;
  json?: unknown;
  text?: string;
}

type StubHandler = (request: StubRequest) => StubResponse | Promise<StubResponse>;

export function buildErrorResponse(
  status: number,
  code: ApiSchemas['ErrorCode'],
  details = {},
): StubResponse {
  return { status, json: { code, message: code, ...details } };
}

export function parsePushedRecords(request: Pick<StubRequest, 'body'>): ApiSchemas['PushRecord'][] {
  return JSON.parse(request.body).records;
}

export function acceptAllRecords(request: Pick<StubRequest, 'body'>): StubResponse {
  const results = parsePushedRecords(request).map(({ id, baseVersion }) => ({
    id,
    status: 'accepted',
    version: baseVersion + 1,
  }));
  return { json: { results } };
}

const DEFAULT_HANDLERS: Record<string, StubHandler> = {
  '/auth/otp/request': () => ({ status: 204 }),
  '/auth/otp/verify': () => ({ json: { token: 'first-token', ownerId: STUB_OWNER.ownerId } }),
  '/auth/refresh': () => ({ json: { token: 'renewed-token' } }),
  '/auth/sign-out': () => ({ status: 204 }),
  '/sync/push': acceptAllRecords,
  '/sync/pull': () => ({ json: { records: [], nextCursor: '', hasMore: false } }),
};

/** Starts a loopback server with scripted responses, for answers that the real server cannot be made to give. */
export async function startStubApi() {
  const handlers = { ...DEFAULT_HANDLERS };
  const requests: StubRequest[] = [];

  const server = createServer(async (incoming, outgoing) => {
    const chunks: Buffer[] = [];
    await once(
      incoming.on('data', (chunk) => chunks.push(chunk)),
      'end',
    );
    const { pathname, searchParams } = new URL(incoming.url ?? '', 'http://127.0.0.1');
    const request = {
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: incoming.headers,
      body: Buffer.concat(chunks).toString(),
    };
    requests.push(request);

    const {
      status = 200,
      json,
      text,
    } = (await handlers[pathname]?.(request)) ?? buildErrorResponse(404, 'not_found');
    outgoing.writeHead(status).end(text ?? JSON.stringify(json));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setResponse: (path: string, response: StubResponse | StubHandler) => {
      handlers[path] = typeof response === 'function' ? response : () => response;
    },
    listRequests: (path: string) => requests.filter((request) => request.path === path),
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export type StubApi = Awaited<ReturnType<typeof startStubApi>>;
