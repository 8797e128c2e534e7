import axios, { AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import type { Attempt, Question } from '../../src/domain/models';
import { CERTIFICATIONS } from '../certifications';
import { buildAttempt, buildBank } from '../factories';
import { Database } from './Database';
import type { FakeUser } from './FakeUser';
import { gradeUpload } from './gradeUpload';
import { HttpError } from './HttpError';
import { RankingSockets } from './RankingSockets';
import type { Endpoint } from './route';
import { buildErrorResponse, type HttpResponse, matchEndpoint, runRoute } from './router';

export type ServerMode =
  | { type: 'normal' }
  /** Handles the request at once and delays its response. The client's timeout applies. */
  | { type: 'delay'; delayMs: number }
  | { type: 'offline' }
  | { type: 'error'; status: number; code?: string }
  /** Handles the request, and then drops the connection. */
  | { type: 'lostResponse' }
  /** Another host answers with an HTML page. */
  | { type: 'captivePortal'; status: number };

/** The Cumulo API in memory. No request leaves the process. */
export class FakeServer {
  readonly database: Database;
  readonly sockets: RankingSockets;
  private readonly requests: Endpoint[] = [];
  private readonly endpointModes = new Map<Endpoint, ServerMode>();
  private defaultMode: ServerMode = { type: 'normal' };

  constructor(questions: Question[] = CERTIFICATIONS.flatMap(buildBank)) {
    this.database = new Database(questions);
    this.sockets = new RankingSockets(this.database);
  }

  get isAcceptingSockets(): boolean {
    return this.defaultMode.type === 'normal';
  }

  /** Switches one endpoint, or without `endpoint` the whole server. */
  setMode(mode: ServerMode, endpoint?: Endpoint): void {
    if (endpoint) {
      this.endpointModes.set(endpoint, mode);
    } else {
      this.defaultMode = mode;
    }
  }

  resetModes(): void {
    this.defaultMode = { type: 'normal' };
    this.endpointModes.clear();
  }

  countRequests(endpoint: Endpoint): number {
    return this.requests.filter(request => request === endpoint).length;
  }

  /** Stores an attempt as if another device of `user` had uploaded it. */
  seedAttempt(user: FakeUser, overrides: Partial<Attempt> = {}): Attempt {
    const upload = buildAttempt({ id: this.database.createId('attempt'), ...overrides });
    const attempt = gradeUpload(this.database.content, upload);
    user.addAttempt(attempt);
    return attempt;
  }

  createHttpClient(isConnected: () => boolean): AxiosInstance {
    const httpClient = axios.create();
    new MockAdapter(httpClient)
      .onAny()
      .reply(config =>
        isConnected() ? this.handleRequest(config) : Promise.reject(createNetworkError()),
      );
    return httpClient;
  }

  private async handleRequest(config: AxiosRequestConfig): Promise<HttpResponse> {
    const endpoint = matchEndpoint(config);
    const mode = this.endpointModes.get(endpoint) ?? this.defaultMode;
    this.requests.push(endpoint);
    switch (mode.type) {
      case 'normal':
        return runRoute(this.database, config);
      case 'delay':
        return delayResponse(
          runRoute(this.database, config),
          mode.delayMs,
          config.timeout || Infinity,
        );
      case 'offline':
        throw createNetworkError();
      case 'error':
        return buildErrorResponse(new HttpError(mode.status, mode.code ?? 'injected_error'));
      case 'lostResponse':
        runRoute(this.database, config);
        throw createNetworkError();
      case 'captivePortal':
        return [mode.status, '<html><body>Sign in to this Wi-Fi network</body></html>'];
    }
  }
}

function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** axios-mock-adapter ignores a request's `timeout`, so this enforces it. */
async function delayResponse(
  response: HttpResponse,
  delayMs: number,
  timeoutMs: number,
): Promise<HttpResponse> {
  await new Promise<void>(resolve => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
  if (delayMs > timeoutMs) {
    throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ECONNABORTED);
  }
  return response;
}
