import { AxiosError } from 'axios';
import { httpClient } from '@/utils/apiClient';

/** A canned answer with an error status. */
export function refuseWith(status, code, fields?) {
  return (_request, config) => {
    const response = {
      status,
      data: { error: { code, message: code, fields } },
      headers: {},
      config,
    };
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}

export function failAsUnreachable(_request, config) {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export function answerAfter(delayMs, answer) {
  return async (request, config) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return typeof answer === 'function' ? answer(request, config) : answer;
  };
}

/** Answers nothing until the client's own timeout. */
export function waitUntilTimeout(_request, config) {
  return new Promise((_resolve, reject) => {
    setTimeout(
      () => reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT, config)),
      config.timeout,
    );
  });
}

/**
 * Replaces the network under the app's axios client. `answers` maps `GET /path` to a response body,
 * or to a function of `{ query, body }`. A route with no answer gets 404.
 */
export function installFakeApi(answers) {
  const requests = [];
  let isReachable = true;
  httpClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const request = {
      route,
      query: config.params,
      body: config.data && JSON.parse(config.data),
      headers: config.headers,
    };
    requests.push(request);
    const answer = isReachable
      ? (answers[route] ?? refuseWith(404, 'not_found'))
      : failAsUnreachable;
    const data = typeof answer === 'function' ? await answer(request, config) : answer;
    return { status: 200, statusText: 'OK', data, headers: {}, config };
  };
  return {
    answers,
    disconnect: () => void (isReachable = false),
    listRequests: (route) => requests.filter((request) => request.route === route),
  };
}
