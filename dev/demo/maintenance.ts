import type { DemoContext } from '@/dev/demo/context';

export function addDemoMaintenance(_context: DemoContext): void {}
