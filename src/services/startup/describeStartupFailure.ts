import { NewerDatabaseError } from '../../database/migrate';
import { isDiskFullError } from '../UserFacingError';

export function describeStartupFailure(error: unknown): { title: string; message: string } {
  if (error instanceof NewerDatabaseError) {
    return {
      title: 'Pretap needs an update',
      message:
        'Your history and lists were saved by a newer version of Pretap. Install the latest version to open them. Nothing was changed.',
    };
  }
  if (isDiskFullError(error)) {
    return {
      title: 'Your phone is out of storage',
      message:
        'Pretap needs a little room to open your history and lists. Free up some space, then try again. Nothing was deleted.',
    };
  }
  return {
    title: 'Pretap can’t open its data',
    message:
      'Nothing was deleted, but the shield can’t warn you for now. Try again, or restart your phone. As a last resort, reinstall Pretap, which erases its data, and restore an export.',
  };
}
