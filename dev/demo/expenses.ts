import type { DemoContext } from '@/dev/demo/context';

export function addDemoExpenses(_context: DemoContext): void {}
