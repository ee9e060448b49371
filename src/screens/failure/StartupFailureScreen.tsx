import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { describeStartupFailure } from '../../services/startup/describeStartupFailure';

interface StartupFailureScreenProps {
  error: unknown;
  isRetrying: boolean;
  onRetry(): void;
}

export function StartupFailureScreen({
  error,
  isRetrying,
  onRetry,
}: StartupFailureScreenProps): ReactElement {
  return (
    <ScrollScreen title="Pretap">
      <EmptyState icon="server" tone="suspicious" {...describeStartupFailure(error)}>
        <Button label="Try again" icon="refresh" isLoading={isRetrying} onPress={onRetry} />
      </EmptyState>
    </ScrollScreen>
  );
}
