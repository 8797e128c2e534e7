import type { paths } from '../../src/generated/api';
import type { Database } from './Database';
import type { FakeUser } from './FakeUser';

type Method = 'get' | 'post' | 'patch' | 'delete';

/** Each operation of the OpenAPI file, in the form `POST /attempts`. */
export type Endpoint = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends undefined ? never : `${Uppercase<M>} ${Path}`;
  }[Method];
}[keyof paths];

type Operation<E> = E extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & Method]
  : never;
type Json<Body> = { content: { 'application/json': Body } };
type RequestBody<E> = Operation<E> extends { requestBody: Json<infer Body> } ? Body : undefined;
type Query<E> = Operation<E> extends { parameters: { query?: infer Q } } ? Q : undefined;
type ResponseBody<E> = Operation<E> extends { responses: { 200: Json<infer Body> } } ? Body : void;

export interface RouteRequest<E> {
  database: Database;
  sessionToken: string;
  /** Throws a 401 unless the request has a valid session. */
  getUser(): FakeUser;
  /** The value of the path's `{id}` segment. */
  pathId: string;
  query: Query<E>;
  body: RequestBody<E>;
}

/** A handler that returns nothing answers 204. */
export type Routes = { [E in Endpoint]?: (request: RouteRequest<E>) => ResponseBody<E> };
