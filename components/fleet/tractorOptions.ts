import type { Option } from '@/components/common/option';
import type { Tractor } from '@/domain/entities';

/** An archived tractor is offered only while it is the selected one. */
export function buildTractorOptions(tractors: Tractor[], selectedId: string | null): Option<string>[] {
  return tractors
    .filter(({ id, archived }) => !archived || id === selectedId)
    .map(({ id, name, regNo }) => ({ value: id, label: name, description: regNo }));
}
