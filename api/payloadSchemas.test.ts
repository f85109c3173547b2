import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

import { ENTITY_TYPES, PAYLOAD_SCHEMAS } from '@/domain/entities';
import { LANGUAGES } from '@/domain/language';

interface Schema {
  $ref?: string;
  allOf?: Schema[];
  type?: string;
  nullable?: boolean;
  enum?: string[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  pattern?: string;
  maxItems?: number;
  items?: Schema;
  required?: string[];
  properties?: Record<string, Schema>;
}

const serverSchemas = parse(readFileSync(path.join(__dirname, '../server/openapi.yaml'), 'utf8')).components
  .schemas;

function resolveSchema({ $ref, allOf, ...ownKeywords }: Schema): Schema {
  const base = $ref ? serverSchemas[path.basename($ref)] : allOf?.[0];
  return base ? { ...resolveSchema(base), ...ownKeywords } : ownKeywords;
}

/** Omits patterns, which zod and OpenAPI spell differently. */
function extractConstraints(unresolvedSchema: Schema): object {
  const schema = resolveSchema(unresolvedSchema);
  return {
    type: schema.type,
    nullable: schema.nullable,
    enum: schema.enum,
    range: [schema.minimum, schema.maximum],
    length: schema.pattern ? [undefined, undefined] : [schema.minLength, schema.maxLength],
    maxItems: schema.maxItems,
    required: schema.required,
    items: schema.items && extractConstraints(schema.items),
    properties: Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([name, property]) => [name, extractConstraints(property)]),
    ),
  };
}

describe('server/openapi.yaml', () => {
  it('lists the entity types of the app', () => {
    expect(serverSchemas.EntityType.enum).toEqual(ENTITY_TYPES);
  });

  it('lists the languages of the app', () => {
    expect(serverSchemas.Language.enum).toEqual(LANGUAGES);
  });

  it.each(ENTITY_TYPES)('has the same fields and limits as the app for %s', (entityType) => {
    const appSchema = z.toJSONSchema(PAYLOAD_SCHEMAS[entityType], { target: 'openapi-3.0', io: 'input' });
    const serverSchema = serverSchemas[`${entityType.charAt(0).toUpperCase()}${entityType.slice(1)}Payload`];

    expect(extractConstraints(serverSchema)).toEqual(extractConstraints(appSchema as Schema));
  });
});
