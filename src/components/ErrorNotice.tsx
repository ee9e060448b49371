import type { ReactElement } from 'react';
import { describeError } from '../services/UserFacingError';
import { Notice } from './Notice';

/** A failed save, shown inside its sheet or dialog, which would cover a toast. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice tone="malicious" icon="alert-circle" message={describeError(error)} />;
}
