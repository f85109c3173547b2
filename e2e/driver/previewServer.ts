import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import sirv from 'sirv';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

interface StubResponse {
  status?: number;
  json?: unknown;
}

/** `pending` never answers. */
export type ApiStub = StubResponse | ((request: { body: string }) => StubResponse) | 'pending';

/** Responses by path below `/api`. A request for any other path there fails as a network error. */
export const apiStubs = new Map<string, ApiStub>();

async function sendStub(response: ServerResponse, stub: ApiStub | undefined) {
  if (stub === undefined) {
    response.destroy();
  } else if (stub !== 'pending') {
    const { status = 200, json } =
      typeof stub === 'function' ? stub({ body: await readText(response.req) }) : stub;
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(json));
  }
}

/** Serves the exported preview, `apiStubs`, and an empty page at `/blank`, on a free loopback port. */
export async function startPreviewServer() {
  if (!existsSync(EXPORT_DIRECTORY)) {
    throw new Error(`${EXPORT_DIRECTORY} does not exist. Run "npm run export:preview".`);
  }
  const serveExport = sirv(EXPORT_DIRECTORY, { maxAge: 3_600 });
  const server = createServer((request, response) => {
    const apiPath = /^\/api(\/[^?]*)/.exec(request.url ?? '')?.[1];
    if (apiPath) void sendStub(response, apiStubs.get(apiPath));
    else if (request.url === '/blank') response.writeHead(200, { 'Content-Type': 'text/html' }).end();
    else serveExport(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
