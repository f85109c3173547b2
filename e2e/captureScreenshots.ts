import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { LANGUAGES } from '@/domain/language';
import { screenshotOptionsSchema } from '@/e2e/screenshotOptions';

const USAGE = `Usage: npm run screenshots -- [feature or state prefix ...]
  [--language en,hi,ta | all] [--width 320] [--text 130] [--workers 2] [--reuse-export]`;

function runCommand(command: string, commandArguments: string[]) {
  const { status } = spawnSync(command, commandArguments, { stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string' },
    width: { type: 'string' },
    text: { type: 'string' },
    workers: { type: 'string', default: '1' },
    'reuse-export': { type: 'boolean' },
  },
});
const options = screenshotOptionsSchema.safeParse({
  filters: positionals,
  languages: values.language === 'all' ? LANGUAGES : values.language?.split(','),
  width: values.width,
  textPercent: values.text,
});
if (!options.success) {
  console.error(`${z.prettifyError(options.error)}\n${USAGE}`);
  process.exit(2);
}

if (!values['reuse-export']) runCommand('npm', ['run', '--silent', 'export:preview']);
process.env.SCREENSHOT_OPTIONS = JSON.stringify(options.data);
runCommand('playwright', [
  'test',
  '--config=e2e',
  '--project=screenshots',
  '--reporter=dot',
  '--max-failures=20',
  `--workers=${values.workers}`,
]);
