import { AxiosError } from 'axios';
import { isNetworkConnected } from './fake-network';

/** A handler that answers with an API error. */
export function respondWithError(status, code, details) {
  return () => {
    throw new AxiosError(code, undefined, undefined, undefined, {
      status,
      data: { code, message: code, details },
    });
  };
}

export function respondWithTimeout() {
  throw new AxiosError('timeout of 15000ms exceeded', AxiosError.ECONNABORTED);
}

export function withholdResponse() {
  return new Promise(() => undefined);
}

/** A handler that calls `handler` after `delayMs` on the fake clock. */
export function delayResponse(delayMs, handler) {
  return (request) => new Promise((resolve) => setTimeout(resolve, delayMs, request)).then(handler);
}

/**
 * An axios adapter with scripted responses. A route is `METHOD /path`, where `*` matches one
 * segment; its handler is a body, or a function of the request. A request without a handler stays
 * unanswered.
 */
export function createFakeApi() {
  const handlers = [];
  const requests = [];
  const matchesRoute = (request, route) =>
    new RegExp(`^${route.replaceAll('*', '[^/]+')}$`).test(request.route);

  async function sendRequest(config) {
    if (!isNetworkConnected()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params,
      body,
      config,
    };
    requests.push(request);
    const [, handler = withholdResponse] =
      handlers.findLast(([route]) => matchesRoute(request, route)) ?? [];
    const data = typeof handler === 'function' ? await handler(request) : handler;
    return { status: 200, data: JSON.stringify(data), headers: {}, config };
  }

  return {
    adapter: sendRequest,
    setRoutes: (routes) => handlers.push(...Object.entries(routes)),
    getRequests: (route) => requests.filter((request) => matchesRoute(request, route)),
  };
}
