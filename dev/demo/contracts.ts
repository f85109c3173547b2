import type { DemoContext } from '@/dev/demo/context';

export function addDemoContracts(_context: DemoContext): void {}
