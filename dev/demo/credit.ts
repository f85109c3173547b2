import type { DemoContext } from '@/dev/demo/context';

export function addDemoCredit(_context: DemoContext): void {}
