import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

/** For an unknown route, and for a scan or list that was deleted. */
export function NotFoundScreen({
  title = 'There’s nothing here',
  message = 'This page doesn’t exist in Pretap.',
}: NotFoundScreenProps): ReactElement {
  return (
    <ScrollScreen title="Not found" hasBackButton>
      <EmptyState icon="search" title={title} message={message}>
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScrollScreen>
  );
}
