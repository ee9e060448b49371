import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';

interface BroadEntryDialogProps {
  /** From `getIndicatorWarning`. */
  warning: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before saving an entry that would flag ordinary links too. */
export function BroadEntryDialog({ warning, ...dialogProps }: BroadEntryDialogProps): ReactElement {
  return (
    <ConfirmDialog
      {...dialogProps}
      isVisible
      icon="warning"
      tone="suspicious"
      title="Flag ordinary links too?"
      message={`${warning} Every match is marked Malicious.`}
    />
  );
}
