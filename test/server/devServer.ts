import { type ChildProcessWithoutNullStreams, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { URL } from 'node:url';
import { promisify } from 'node:util';

import { Client } from 'pg';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const ADMIN_DATABASE_URL = process.env.TEST_DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

/** The code of every number from `createPhone`. */
export const TEST_LOGIN_CODE = '123456';

/** Long enough for a first `go build` with an empty cache. */
export const SERVER_START_TIMEOUT_MS = 600_000;

function waitForBaseUrl(child: ChildProcessWithoutNullStreams) {
  return new Promise<string>((resolve, reject) => {
    let stderrText = '';
    child.stderr.on('data', (chunk) => (stderrText += chunk));
    child.on('close', (code) => reject(new Error(`The dev server exited with code ${code}: ${stderrText}`)));
    createInterface(child.stdout).once('line', (line) => resolve(line.replace('Listening on ', '')));
  });
}

async function connectToDatabase(connectionString: string) {
  const client = new Client({ connectionString });
  await client.connect();
  return client;
}

async function dropDatabase(name: string) {
  const client = await connectToDatabase(ADMIN_DATABASE_URL);
  await client.query(`drop database ${name} with (force)`).finally(() => client.end());
}

/** Builds and starts the Go dev server on a free port, with a PostgreSQL database of its own. */
export async function startDevServer() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'halbahi-server-'));
  const executablePath = path.join(outputDirectory, 'server');
  await promisify(execFile)('go', ['build', '-o', executablePath, './dev/server'], { cwd: SERVER_DIRECTORY });

  const databaseName = `halbahi_app_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = Object.assign(new URL(ADMIN_DATABASE_URL), { pathname: databaseName }).href;
  // The server keeps uploaded photos under TMPDIR, so they are removed with the executable.
  const spawnServer = (port: string) =>
    spawn(executablePath, {
      env: { ...process.env, PORT: port, DATABASE_URL: databaseUrl, TMPDIR: outputDirectory },
    });
  let child = spawnServer('0');
  const baseUrl = await waitForBaseUrl(child);
  let phoneCount = 0;

  async function killProcess() {
    if (child.kill('SIGKILL')) await once(child, 'close');
  }

  return {
    baseUrl,
    /** Returns a test login that has no account on this server yet. */
    createPhone: () => `+9199999${String((phoneCount += 1)).padStart(5, '0')}`,
    connectToDatabase: () => connectToDatabase(databaseUrl),
    killProcess,
    /** Replaces a killed process, on the same port and database. */
    restartProcess: async () => {
      child = spawnServer(new URL(baseUrl).port);
      await waitForBaseUrl(child);
    },
    stop: async () => {
      await killProcess();
      await Promise.all([dropDatabase(databaseName), rm(outputDirectory, { recursive: true })]);
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
