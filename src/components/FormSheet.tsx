import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { ConfirmDialog } from './ConfirmDialog';

interface FormSheetProps extends Omit<BottomSheetProps, 'isVisible'> {
  isDirty: boolean;
}

/** A sheet that asks before closing over unsaved input. Mount it to open it, so that its form starts afresh. */
export function FormSheet({ isDirty, onClose, children, ...sheetProps }: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <BottomSheet {...sheetProps} isVisible onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
      {children}
      {isConfirmingDiscard && (
        <ConfirmDialog
          isVisible
          icon="create"
          title="Discard your changes?"
          message="What you typed hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </BottomSheet>
  );
}

/** A sheet's main button, with a destructive one close below it. */
export function SheetActions({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
});
