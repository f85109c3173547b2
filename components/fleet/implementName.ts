import type { TFunction } from 'i18next';

import type { Implement } from '@/domain/entities';

/** A built-in implement follows the display language until the owner renames it. */
export function getImplementName({ name, kind }: Pick<Implement, 'name' | 'kind'>, t: TFunction): string {
  return name ?? t(`terms.implementKinds.${kind}`);
}
