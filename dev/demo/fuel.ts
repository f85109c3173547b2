import type { DemoContext } from '@/dev/demo/context';

export function addDemoFuel(_context: DemoContext): void {}
