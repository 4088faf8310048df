import {
  create,
  isAxiosError,
  isCancel,
  type AxiosAdapter,
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import { z } from 'zod';
import { AppError } from '../utils/app-error';

export const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

function convertRequestError(error: unknown): never {
  if (!isAxiosError(error) || isCancel(error)) {
    throw error;
  }
  const { response, message } = error as AxiosError;
  if (!response) {
    throw new AppError({ code: 'network_error', message });
  }
  const body = errorBodySchema.safeParse(response.data).data ?? {
    code: 'unexpected_error',
    message,
  };
  throw new AppError({ ...body, status: response.status });
}

// A captive portal answers with 200 and its own page, which must not count as a successful write.
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new AppError({
      code: 'network_error',
      message: `${response.config.url} returned HTML instead of JSON`,
    });
  }
  return response;
}

/** Creates an axios instance that rejects with AppError. Tests pass their own `adapter`. */
export function createHttpClient(adapter?: AxiosAdapter): AxiosInstance {
  const httpClient = create({ timeout: REQUEST_TIMEOUT_MS, adapter: adapter ?? 'xhr' });
  httpClient.interceptors.response.use(rejectHtmlResponse, convertRequestError);
  return httpClient;
}
