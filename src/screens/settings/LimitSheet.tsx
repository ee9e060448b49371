import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import {
  useCountExpiredEvents,
  useExpiredEventCount,
  useSaveLimit,
  type LimitName,
} from '../../hooks/settings/useLimitSettings';
import { formatHistoryItemCount, formatLimit, LIMIT_DEFINITIONS } from './limitDefinitions';
import { LimitPicker } from './LimitPicker';

interface LimitSheetProps {
  limitName: LimitName;
  storedValue: number;
  onClose(): void;
}

export function LimitSheet({ limitName, storedValue, onClose }: LimitSheetProps): ReactElement {
  const [value, setValue] = useState(storedValue);
  const saveLimit = useSaveLimit(limitName);
  const expiredEvents = useCountExpiredEvents();
  const { title, explanation } = LIMIT_DEFINITIONS[limitName];
  const isRetention = limitName === 'retentionDays';

  function saveValue(): void {
    saveLimit.mutate(value, { onSuccess: onClose, onError: expiredEvents.reset });
  }

  function saveUnlessDeleting(): void {
    expiredEvents.mutate(value, { onSuccess: (expiredCount) => expiredCount === 0 && saveValue() });
  }

  return (
    <BottomSheet isVisible title={title} subtitle={explanation} onClose={onClose}>
      <LimitPicker limitName={limitName} value={value} onChange={setValue} />
      {isRetention && <RetentionNotice retentionDays={value} />}
      <ErrorNotice error={saveLimit.error ?? expiredEvents.error} />
      <Button
        label="Save"
        isLoading={saveLimit.isPending || expiredEvents.isPending}
        onPress={isRetention ? saveUnlessDeleting : saveValue}
      />
      {Boolean(expiredEvents.data) && (
        <ConfirmDialog
          isVisible
          icon="trash"
          title={`Delete ${formatHistoryItemCount(expiredEvents.data ?? 0)}?`}
          message={`Scans and actions older than ${formatLimit(limitName, value)} are deleted now, for good. Your IOC lists stay.`}
          confirmLabel="Delete"
          isConfirming={saveLimit.isPending}
          onConfirm={saveValue}
          onCancel={expiredEvents.reset}
        />
      )}
    </BottomSheet>
  );
}

/** Always shown, so that the sheet keeps its height under a moving finger. */
function RetentionNotice({ retentionDays }: { retentionDays: number }): ReactElement {
  const expiredCount = useExpiredEventCount(retentionDays);
  if (expiredCount === undefined) return <Notice tone="neutral" message="Checking your history…" />;
  if (expiredCount === 0)
    return <Notice tone="safe" icon="checkmark-circle" message="Nothing is that old yet." />;
  return (
    <Notice tone="suspicious" icon="warning" message={`Deletes ${formatHistoryItemCount(expiredCount)}.`} />
  );
}
