import { z } from 'zod';
import type { UserRole } from '../rules/enums.ts';
import { createIntegerField, idField, storableText } from './fields.ts';

/** One HTTP call. The server's validation and the app's typed calls both derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Path parameters are written `:name`. */
  path: string;
  summary: string;
  /** `user` is any signed-in account. */
  access: 'public' | 'user' | UserRole;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Replaces the server's default body limit. */
  maxBodyBytes?: number;
  response: z.ZodType;
  /** Set when the response is bytes of this type instead of JSON. */
  responseMediaType?: string;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request as a client sends it. */
export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** The request after validation. */
export type ParsedInput<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

export const idParams = z.object({ id: idField });
export const emptyResponse = z.object({});

export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  cursor: storableText.max(500).optional(),
  limit: createIntegerField({ min: 1, max: MAX_PAGE_SIZE }).default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
