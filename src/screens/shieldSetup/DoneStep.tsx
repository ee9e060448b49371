import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { navigateToTab } from '../../components/navigateToTab';
import { ScrollScreen } from '../../components/ScrollScreen';
import type { ShieldState } from '../../core/model/shield';
import { useShieldActions } from '../../hooks/shield/useShieldActions';
import { SHIELD_STATE_STYLES } from '../shield/shieldStateStyles';
import { SETUP_TITLE } from './SetupStep';

const MESSAGES: Partial<Record<ShieldState, string>> = {
  on: 'You can close Pretap. It will warn you when a risky link arrives.',
  alertsBlocked: 'Risky links will be listed in Pretap. Allow warnings on the Shield tab to hear about them.',
};

export function DoneStep({ state }: { state: ShieldState }): ReactElement {
  const { sendTestWarning } = useShieldActions();
  // Android takes a moment to bind the listener after access is granted.
  const { icon, tone, title } =
    state === 'disconnected'
      ? ({ icon: 'shield-half', tone: 'primary', title: 'Shield is starting' } as const)
      : SHIELD_STATE_STYLES[state];
  return (
    <ScrollScreen title={SETUP_TITLE} hasBackButton>
      <EmptyState
        icon={icon}
        tone={tone}
        title={title}
        message={MESSAGES[state] ?? 'Waiting for Android to connect it. The Shield tab shows when it’s on.'}
      >
        <Button label="Done" onPress={() => navigateToTab('/shield')} />
        {state === 'on' && (
          <Button label="Send a test warning" variant="secondary" onPress={sendTestWarning} />
        )}
      </EmptyState>
    </ScrollScreen>
  );
}
