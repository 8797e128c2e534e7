import type { AxiosRequestConfig } from 'axios';

import { accountRoutes } from './accountRoutes';
import { attemptRoutes } from './attemptRoutes';
import { authRoutes } from './authRoutes';
import type { Database } from './Database';
import { HttpError } from './HttpError';
import { questionRoutes } from './questionRoutes';
import type { Endpoint, RouteRequest, Routes } from './route';

export type HttpResponse = [status: number, body?: unknown];

const ROUTES: Routes = { ...authRoutes, ...accountRoutes, ...questionRoutes, ...attemptRoutes };

export function matchEndpoint({ method, url }: AxiosRequestConfig): Endpoint {
  const requestLine = `${method?.toUpperCase()} ${url}`;
  const endpoint = (Object.keys(ROUTES) as Endpoint[]).find(template =>
    new RegExp(`^${template.replace('{id}', '[^/]+')}$`).test(requestLine),
  );
  if (!endpoint) {
    throw new Error(`The fake server has no route for ${requestLine}`);
  }
  return endpoint;
}

export function buildErrorResponse({ status, code, message }: HttpError): HttpResponse {
  return [status, { code, message }];
}

export function runRoute(database: Database, config: AxiosRequestConfig): HttpResponse {
  const endpoint = matchEndpoint(config);
  const handleRequest = ROUTES[endpoint] as (request: RouteRequest<Endpoint>) => unknown;
  const sessionToken = String(config.headers?.Authorization).replace('Bearer ', '');
  try {
    if (!endpoint.includes(' /auth/')) {
      database.authenticateUser(sessionToken);
    }
    const body = handleRequest({
      database,
      sessionToken,
      getUser: () => database.authenticateUser(sessionToken),
      pathId: config.url?.split('/')[2] ?? '',
      query: config.params,
      body: config.data && JSON.parse(config.data),
    });
    return body === undefined ? [204] : [200, body];
  } catch (error) {
    if (error instanceof HttpError) {
      return buildErrorResponse(error);
    }
    throw error;
  }
}
