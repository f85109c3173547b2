import type { z } from 'zod';

import { InvalidRecordError } from '@/db/errors';
import { PAYLOAD_SCHEMAS, type EntityType, type Payload } from '@/domain/entities';

/** A payload whose nullable fields may be omitted. */
export type PayloadInput<Type extends EntityType> = z.input<(typeof PAYLOAD_SCHEMAS)[Type]>;

/** Validates `input`, drops unknown keys and sets omitted fields to `null`. Throws `InvalidRecordError`. */
export function parsePayload<Type extends EntityType>(entityType: Type, input: unknown): Payload<Type> {
  const result = PAYLOAD_SCHEMAS[entityType].safeParse(input);
  if (!result.success) {
    const fieldPaths = result.error.issues.map((issue) => issue.path.join('.'));
    throw new InvalidRecordError(entityType, fieldPaths);
  }
  return result.data as Payload<Type>;
}
