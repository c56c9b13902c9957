import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error.ts';

/**
 * An upload's body can hold millions of arrays or objects, which would block the process for
 * seconds in `JSON.parse`. Every nested value follows one of these delimiters, and base64 has none.
 */
const MAX_DELIMITER_COUNT = 50_000;

function hasTooManyDelimiters(body: string): boolean {
  const delimiterPattern = /[[{,]/g;
  let delimiterCount = 0;
  while (delimiterCount <= MAX_DELIMITER_COUNT && delimiterPattern.test(body)) delimiterCount++;
  return delimiterCount > MAX_DELIMITER_COUNT;
}

export function addJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (hasTooManyDelimiters(body)) {
        const message = `Request body has over ${MAX_DELIMITER_COUNT} commas and opening brackets`;
        return done(new ApiError('payload_too_large', message));
      }
      // Fastify refuses an empty body labelled as JSON, which many clients send with a plain POST.
      return parseJson(request, body || '{}', done);
    },
  );
}
