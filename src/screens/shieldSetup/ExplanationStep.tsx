import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { ShieldConfig } from '../../core/model/shield';
import { useShieldActions } from '../../hooks/shield/useShieldActions';
import { NetworkToggleRows } from '../shield/NetworkToggleRows';
import { SetupStep } from './SetupStep';

export function ExplanationStep({ config }: { config: ShieldConfig }): ReactElement {
  const { setEnabled } = useShieldActions();
  return (
    <SetupStep
      stepNumber={1}
      title="Your messages stay yours"
      message="Pretap has no account and no server."
      footer={<Button label="Turn on the shield" onPress={() => setEnabled(true)} />}
    >
      <RowCard>
        <ListRow
          icon="eye"
          title="What it reads"
          subtitle="New notifications, on this phone, to find their links. You can leave out any app."
        />
        <ListRow
          icon="lock-closed"
          title="What it keeps"
          subtitle="Never your messages. Only risky links and the app they came from. Safe links are just counted."
        />
        <ListRow
          icon="globe"
          title="What it contacts"
          subtitle="After a warning, it follows up by visiting the link. That site sees your internet address."
        />
      </RowCard>
      <RowCard>
        <NetworkToggleRows config={config} />
      </RowCard>
    </SetupStep>
  );
}
