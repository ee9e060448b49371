import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';

export function RenderFailureScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ScrollScreen title="Pretap">
      <EmptyState
        icon="construct"
        tone="suspicious"
        title="This screen ran into a problem"
        message="Your history and lists are safe, and the shield keeps working."
      >
        <Button label="Reload Pretap" icon="refresh" onPress={retry} />
      </EmptyState>
    </ScrollScreen>
  );
}
