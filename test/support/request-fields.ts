import { z } from 'zod';

function listAlternatives(schema) {
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listAlternatives) ?? [schema];
}

/** Returns `[key, schema]` for each property of an object or record, or an array's first item. */
function listChildren({ properties, propertyNames, additionalProperties, items }) {
  if (items) return [[0, items]];
  if (propertyNames) return propertyNames.enum.map((key) => [key, additionalProperties]);
  return Object.entries(properties ?? {});
}

function listNestedFields(parentSchema, parentPath) {
  return listAlternatives(parentSchema)
    .flatMap(listChildren)
    .flatMap(([key, schema]) => {
      const alternatives = listAlternatives(schema);
      const field = {
        path: [...parentPath, key],
        types: alternatives.flatMap(({ type }) => (type === 'integer' ? 'number' : type)),
        enumValues: alternatives.flatMap((alternative) => alternative.enum ?? []),
      };
      return [field, ...listNestedFields(schema, field.path)];
    });
}

/** Lists every field of a route's request schemas, at any depth, with the JSON types it accepts. */
export function listFields(route) {
  return ['params', 'query', 'body']
    .filter((part) => route[part])
    .flatMap((part) => {
      const schema = z.toJSONSchema(route[part], { io: 'input' });
      return listNestedFields(schema, []).map((field) => ({ part, ...field }));
    });
}
