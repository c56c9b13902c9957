import fc from 'fast-check';
import { listFields } from '../request-fields.ts';
import { toHttpRequest } from '../route-scenarios/index.ts';
import * as values from './values.ts';

// A mutation's `apply` turns a valid request into `inject` options with one corruption. If
// `isInvalid` is set the server must refuse it; any other mutation can happen to be acceptable.

const DEFAULT_MAX_BODY_BYTES = 128 * 1024;
const PLACEHOLDER = 'MUTATED_VALUE';

function setAtPath(container, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(container ?? [])] : { ...container };
  copy[key] = setAtPath(copy[key], remainingPath, value);
  return copy;
}

/** A lone surrogate has no UTF-8 form, so it is sent as the ill-formed bytes of U+D800. */
function toUrlComponent(json) {
  const text = json.startsWith('"') ? JSON.parse(json) : json;
  return encodeURIComponent(text.toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

function replaceField(route, request, { part, path }, json) {
  const input = setAtPath(request[part], path, PLACEHOLDER);
  const options = toHttpRequest(route, { ...request, [part]: input });
  return part === 'body'
    ? { ...options, body: options.body.replace(`"${PLACEHOLDER}"`, () => json) }
    : { ...options, url: options.url.replace(PLACEHOLDER, () => toUrlComponent(json)) };
}

function listValueKinds({ part, path, types, enumValues }) {
  // In a URL every value is text, and ill-formed bytes are read as the literal `%ED%A0%80`.
  const isInBody = part === 'body';
  const wrongTypes = Object.entries(values.VALUES_BY_TYPE)
    .filter(([type]) => !types.includes(type))
    .map(([, arbitrary]) => arbitrary);
  return [
    { kind: 'wrong type', json: fc.oneof(...wrongTypes), isInvalid: isInBody, weight: 4 },
    { kind: 'NUL', json: values.textWithNul, isInvalid: true, weight: 2 },
    { kind: 'lone surrogate', json: values.textWithLoneSurrogate, isInvalid: isInBody, weight: 2 },
    { kind: 'overlong text', json: values.overlongText, isInvalid: true, weight: 1 },
    { kind: 'overlong array', json: values.overlongArray, isInvalid: true, weight: 1 },
    { kind: 'deep nesting', json: values.deeplyNestedValue, isInvalid: isInBody, weight: 1 },
    { kind: 'unusual text', json: values.unusualText, weight: 3 },
    { kind: 'date or time', json: values.dateOrTime, weight: 4 },
    { kind: 'number', json: values.number, weight: 4 },
    { kind: 'unknown id', json: values.unknownId, weight: 1 },
    { kind: 'cursor', json: values.brokenCursor, weight: path[0] === 'cursor' ? 30 : 0 },
    ...enumValues.map((value) => ({ kind: 'enum', json: fc.constant(`"${value}"`), weight: 1 })),
  ];
}

function buildFieldMutations(route, field) {
  return fc.oneof(
    ...listValueKinds(field).map(({ kind, json, isInvalid, weight }) => ({
      weight,
      arbitrary: json.map((value) => ({
        description: `${kind} in ${field.part}.${field.path.join('.')}: ${value.slice(0, 120)}`,
        field,
        isInvalid,
        apply: (request) => replaceField(route, request, field, value),
      })),
    })),
  );
}

/** Corruptions of the query string or the body as a whole. */
function buildRequestMutations(route) {
  function appendToQuery(text, isInvalid = false) {
    return {
      description: `query string with ${text}`,
      isInvalid,
      apply(request) {
        const options = toHttpRequest(route, { query: {}, ...request });
        return { ...options, url: `${options.url}&${text}` };
      },
    };
  }

  function replaceBody(description, isInvalid, buildBody, contentType = 'application/json') {
    return {
      description,
      isInvalid,
      apply(request) {
        const { headers, body = '{}', ...options } = toHttpRequest(route, request);
        return {
          ...options,
          headers: { ...headers, 'content-type': contentType },
          body: buildBody(body),
        };
      },
    };
  }

  const queryMutations = fc.constantFrom(
    ...['%', '%00=%00', '__proto__=1', 'a[b][c]=1', '=&=&'].map((text) => appendToQuery(text)),
    ...listFields(route)
      .filter(({ part }) => part === 'query')
      .map(({ path }) => appendToQuery(`${path}=1&${path}=2`, true)),
  );
  if (route.method === 'GET') return queryMutations;

  const maxBodyBytes = route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
  const malformedBodies = fc.constantFrom(
    replaceBody('oversized body', true, (body) => body.padEnd(maxBodyBytes + 1)),
    replaceBody('truncated body', true, (body) => body.slice(0, -1)),
    replaceBody('ill-formed UTF-8', true, () => Buffer.from([0x7b, 0xff, 0xfe, 0x7d])),
    replaceBody('__proto__ key', true, () => '{"__proto__":{"role":"clinic"}}'),
    replaceBody('XML content type', true, (body) => body, 'application/xml'),
    replaceBody('malformed content type', true, (body) => body, ';;'),
  );
  const otherBodies = fc
    .oneof(values.deeplyNestedValue, values.overlongArray, ...Object.values(values.VALUES_BY_TYPE))
    .map((json) => replaceBody(`body ${json.slice(0, 120)}`, false, () => json));
  return fc.oneof(
    queryMutations,
    { arbitrary: malformedBodies, weight: 6 },
    { arbitrary: otherBodies, weight: 2 },
  );
}

/** Each field of `route`, and the request as a whole, is corrupted equally often. */
export function buildMutations(route) {
  const fieldMutations = listFields(route).map((field) => buildFieldMutations(route, field));
  return fc.oneof(buildRequestMutations(route), ...fieldMutations);
}
