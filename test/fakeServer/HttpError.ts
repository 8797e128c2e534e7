/** Thrown by a route to answer with the API's `{code, message}` body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`Request failed with status=${status} code=${code}`);
  }
}
