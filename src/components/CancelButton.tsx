import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';

/** Android's double-tap timeout. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Cancels a running task. It replaces the button that started the task, so it ignores the second tap of a
 * double tap on that button.
 */
export function CancelButton({ onPress, ...buttonProps }: ButtonProps): ReactElement {
  const [mountTime] = useState(() => performance.now());

  function handlePress(): void {
    if (performance.now() - mountTime >= DOUBLE_TAP_INTERVAL_MS) onPress();
  }

  return <Button variant="neutral" {...buttonProps} onPress={handlePress} />;
}
