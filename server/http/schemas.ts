import { validateInput } from '@inlay/core/errors/field-errors';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ApiError, createValidationError } from './api-error.ts';

/** Clients write an unset query parameter as `date=`. */
function omitEmptyValues(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}

/** Validates requests against their zod schemas, and strips undeclared fields from responses. */
export function addSchemaCompilers(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => {
    const compiledSchema = z.compile(schema);
    return (data) => {
      const input: unknown = httpPart === 'querystring' ? omitEmptyValues(data as object) : data;
      const result = validateInput(compiledSchema, input ?? {});
      if (result.success) return { value: result.data };
      if (httpPart === 'params')
        return { error: new ApiError('not_found', 'A path parameter is malformed') };
      return { error: createValidationError(result.error) };
    };
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (data) => JSON.stringify(compiledSchema.parse(data));
  });
}
