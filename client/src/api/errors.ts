const FALLBACK_MESSAGE = 'Something went wrong on our side. Please try again.';

interface ErrorBody {
  code?: string;
  message?: string;
  fields?: { field: string; message: string }[];
  current?: unknown;
}

/** The server answered with an error status. `message` is written for the host. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: NonNullable<ErrorBody['fields']>;
  /** The stored version, on a revision conflict. */
  readonly current: unknown;

  constructor(status: number, body: unknown) {
    // A proxy's error page and the body-size refusal are not JSON.
    const { code, message, fields, current }: ErrorBody = typeof body === 'object' && body !== null ? body : {};
    super(message ?? (status === 413 ? 'That is too large to save.' : FALLBACK_MESSAGE));
    this.name = 'ApiError';
    this.status = status;
    this.code = code ?? `http_${status}`;
    this.fields = fields ?? [];
    this.current = current;
  }
}

/** The request got no answer: no network, an unreachable server or a timeout. */
export class OfflineError extends Error {
  constructor(cause?: unknown) {
    super('You’re offline. Check your connection and try again.', { cause });
    this.name = 'OfflineError';
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isGoneError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 410;
}

/** True when the server refused the request itself, so that sending it again unchanged cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof OfflineError ? error.message : FALLBACK_MESSAGE;
}
