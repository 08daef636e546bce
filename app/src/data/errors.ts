import { UserFacingError } from '@tactus/core';

/** The request did not reach the server, or its answer did not come back. Repeating it is safe. */
export class ConnectionError extends UserFacingError {
  constructor(message = "Couldn't reach Tactus. Check your connection and try again.") {
    super(message);
  }
}

/** The server refused a request because the data that it was based on has changed. */
export class ConflictError extends UserFacingError {}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (hasErrorCode(error, 'permission-denied')) return "You don't have access to this any more.";
  if (hasErrorCode(error, 'unavailable')) return new ConnectionError().message;
  if (error instanceof Error && error.name === 'QuotaExceededError') {
    return 'This device is out of space. Remove some parts on the Practice tab.';
  }
  return 'Something went wrong. Try again.';
}
