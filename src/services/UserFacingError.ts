/** An expected failure. Its `message` is written for the app's users, and screens show it as it is. */
export class UserFacingError extends Error {
  override readonly name: string = 'UserFacingError';
}

const DISK_FULL_PATTERN = /SQLITE_FULL|database or disk is full|ENOSPC|no space left/i;

/** Drizzle and Expo wrap the SQLite error, so the whole `cause` chain is searched. */
export function isDiskFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { message, cause } = error as Partial<Error>;
  return DISK_FULL_PATTERN.test(message ?? '') || isDiskFullError(cause);
}

/** What to tell the user about any failure. It never repeats a technical message, which can hold a link. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isDiskFullError(error)) {
    return 'Your phone is out of storage, so this wasn’t saved. Free up some space and try again.';
  }
  return 'Something went wrong. Nothing was lost, so please try again.';
}
