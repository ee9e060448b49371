import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useShieldActions } from '../../hooks/shield/useShieldActions';
import type { ShieldOverview } from '../../services/shield/ShieldService';
import { NetworkToggleRows } from './NetworkToggleRows';

export function SetupSection({ overview }: { overview: ShieldOverview }): ReactElement {
  const actions = useShieldActions();
  const { config, isAccessGranted, alertPermission } = overview;
  const canPresentAlerts = alertPermission === 'granted';
  return (
    <Section
      title="Setup"
      action={{ label: 'Send a test warning', onPress: actions.sendTestWarning }}
      footnote="After a warning, Pretap follows up by visiting the link’s site for a closer look. That site sees the visit."
    >
      <RowCard>
        <PermissionRow
          icon="eye"
          title="Notification access"
          subtitle="Your messages are never kept."
          isGranted={isAccessGranted}
          onPress={isAccessGranted ? actions.openAccessSettings : () => router.navigate('/shield/setup')}
        />
        <PermissionRow
          icon="notifications"
          title="Warnings"
          subtitle="Lets Pretap notify you."
          isGranted={canPresentAlerts}
          onPress={canPresentAlerts ? actions.openAppSettings : actions.requestAlertPermission}
        />
        <NetworkToggleRows config={config} />
      </RowCard>
    </Section>
  );
}

interface PermissionRowProps {
  icon: 'eye' | 'notifications';
  title: string;
  subtitle: string;
  isGranted: boolean;
  onPress(): void;
}

function PermissionRow({ isGranted, ...rowProps }: PermissionRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      aria-label={`${rowProps.title}: ${isGranted ? 'allowed' : 'not allowed'}`}
      accessibilityHint={rowProps.subtitle}
      trailing={isGranted ? <Icon name="checkmark-circle" size={24} color="safe" /> : <Badge label="Allow" />}
    />
  );
}
