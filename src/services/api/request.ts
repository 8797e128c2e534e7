import type { AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

import type { AppDependencies } from '../../platform/dependencies';
import { ApiError, ConnectionError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

const errorResponseSchema = v.object({ code: v.string(), message: v.string() });

export type ServerConnection = Pick<AppDependencies, 'httpClient' | 'serverUrl'>;

export interface ApiRequest<T> extends Pick<AxiosRequestConfig, 'data' | 'params' | 'headers'> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  /** Validates a response that is stored on the device. */
  schema?: v.GenericSchema<T>;
}

/** Sends one request. Rejects with an `ApiError` or a `ConnectionError`. */
export async function sendRequest<T = void>(
  { httpClient, serverUrl }: ServerConnection,
  { schema, ...config }: ApiRequest<T>,
): Promise<T> {
  const description = `${config.method} ${config.url}`;
  const { status, data } = await httpClient
    .request({ ...config, baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null })
    .catch(cause => {
      throw new ConnectionError(`${description} received no response`, { cause });
    });

  if (status >= 400 && v.is(errorResponseSchema, data)) {
    throw new ApiError(status, data.code, data.message);
  }
  const isExpectedBody = schema ? v.is(schema, data) : status === 204 || typeof data === 'object';
  if (status >= 300 || !isExpectedBody) {
    throw new ConnectionError(`${description} received status=${status} with an unexpected body`);
  }
  return data;
}
