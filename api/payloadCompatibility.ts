import type { ApiSchemas } from '@/api/client';
import type { EntityType, Payload } from '@/domain/entities';

type ApiPayload<Type extends EntityType> = ApiSchemas[`${Capitalize<Type>}Payload`];

/** Is `Type` when the app's payload does not fit the API's, or when only one of them has some field. */
type FindMismatch<Type extends EntityType> = [
  Payload<Type>,
  keyof Payload<Type>,
  keyof ApiPayload<Type>,
] extends [ApiPayload<Type>, keyof ApiPayload<Type>, keyof Payload<Type>]
  ? never
  : Type;

type AssertNever<Type extends never> = Type;

/** Fails to compile, naming the entity type, when domain/entities and server/openapi.yaml disagree. */
export type MismatchedEntityType = AssertNever<
  { [Type in EntityType]: FindMismatch<Type> }[EntityType] | Exclude<ApiSchemas['EntityType'], EntityType>
>;
