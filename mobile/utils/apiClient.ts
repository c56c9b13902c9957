import type { Endpoint, EndpointInput, EndpointResponse } from '@inlay/core/api/endpoint';
import type { ErrorResponse } from '@inlay/core/errors/field-errors';
import { AxiosError, create, isAxiosError, type AxiosResponse } from 'axios';
import type { CrashReporter } from '@/device/types';
import { synchronizeClock } from '@/store/clock';
import { useConnectionStore } from '@/store/connection';
import { endSession, getSession } from '@/store/session';
import { RequestError, type RequestErrorCode } from '@/utils/requestError';

const REQUEST_TIMEOUT_MS = 15_000;
const REPORTED_CODES: RequestErrorCode[] = ['internal_error', 'service_unavailable', 'timeout'];

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});
let crashReporter: CrashReporter | undefined;

export function configureApiClient(options: {
  apiUrl: string;
  crashReporter: CrashReporter;
}): void {
  httpClient.defaults.baseURL = options.apiUrl;
  crashReporter = options.crashReporter;
}

/** Returns the absolute URL of a server path, for images and the socket. */
export function buildServerUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

function recordServerResponse(response: AxiosResponse): void {
  useConnectionStore.setState({ isServerReachable: true });
  const serverTimeMs = Date.parse(String(response.headers.date));
  if (!Number.isNaN(serverTimeMs)) synchronizeClock(serverTimeMs);
}

function toRequestError(
  routeName: string,
  error: AxiosError<Partial<ErrorResponse> | null>,
): RequestError {
  const serverError = error.response?.data?.error;
  if (serverError?.code) return new RequestError(routeName, serverError.code, serverError.fields);
  if (error.response?.status === 413) return new RequestError(routeName, 'payload_too_large');
  // No response, or one from a proxy in front of a server that is down.
  return new RequestError(
    routeName,
    error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable',
  );
}

interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** Calls an endpoint with the session's token. Rejects with a `RequestError`. */
export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): Promise<EndpointResponse<E>> {
  const { params = {}, query, body } = input as RequestParts;
  const session = getSession();
  try {
    const response = await httpClient.request<unknown>({
      method: endpoint.method,
      url: endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(params[name] ?? ''),
      ),
      params: query,
      // Without a body, axios labels a POST as a form, which the server refuses.
      data: endpoint.method === 'GET' ? undefined : (body ?? {}),
      headers: session ? { Authorization: `Bearer ${session.token}` } : {},
    });
    recordServerResponse(response);
    return response.data as EndpointResponse<E>;
  } catch (cause) {
    if (!isAxiosError(cause)) throw cause;
    const error = toRequestError(`${endpoint.method} ${endpoint.path}`, cause);
    if (error.code === 'unreachable') useConnectionStore.setState({ isServerReachable: false });
    // A late 401 for an earlier session must not end the current one.
    if (error.code === 'unauthenticated' && session && session === getSession())
      endSession({ hasExpired: true });
    if (REPORTED_CODES.includes(error.code)) crashReporter?.recordError(error);
    throw error;
  }
}
