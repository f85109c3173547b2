import type { DemoContext } from '@/dev/demo/context';

export function addDemoReminders(_context: DemoContext): void {}
