import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories: string[] = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Returns a new directory, which is deleted after the last test of the file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'halbahi-test-'));
  directories.push(directory);
  return directory;
}
