/** The server answered with one of its own errors. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No response from the API arrived: no network, a timeout, or another host's page. */
export class ConnectionError extends Error {}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns whether the server would refuse the same request again. */
export function isPermanentError(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500 && ![401, 429].includes(error.status);
}
