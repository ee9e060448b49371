import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LiveRegion } from '../../components/LiveRegion';
import { Toggle } from '../../components/Toggle';
import { formatRelativeTime } from '../../core/text/formatTime';
import { lowercaseInitial } from '../../core/text/lowercaseInitial';
import { useShieldActions } from '../../hooks/shield/useShieldActions';
import { useNow } from '../../hooks/useNow';
import type { ShieldActivity } from '../../services/shield/ShieldActivityService';
import type { ShieldOverview } from '../../services/shield/ShieldService';
import { spacing } from '../../theme';
import { ProblemBanner } from './ProblemBanner';
import { SHIELD_STATE_STYLES } from './shieldStateStyles';
import { WarningPreview } from './WarningPreview';
import { WeekChart } from './WeekChart';

interface StatusCardProps {
  overview: ShieldOverview;
  activity: ShieldActivity | undefined;
}

export function StatusCard({ overview, activity }: StatusCardProps): ReactElement {
  const actions = useShieldActions();
  const now = useNow();
  const { state, config, isAccessGranted } = overview;
  const { icon, tone, title, subtitle } = SHIELD_STATE_STYLES[state];
  const lastCheckedAt = activity?.lastCheckedAt ?? null;
  const hasCheckedLinks = activity !== undefined && activity.week.checkedCount > 0;

  function setEnabled(enabled: boolean): void {
    // Setup explains what is read, kept and contacted before it asks for access.
    if (enabled && !isAccessGranted) router.navigate('/shield/setup');
    else actions.setEnabled(enabled);
  }

  return (
    <Card isRaised style={styles.card}>
      <View style={styles.statusRow}>
        <IconTile icon={icon} tone={tone} size={52} />
        <LiveRegion style={styles.texts}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {state === 'on' && lastCheckedAt !== null
              ? `Last link checked ${lowercaseInitial(formatRelativeTime(lastCheckedAt, now))}`
              : subtitle}
          </AppText>
        </LiveRegion>
        <Toggle label="Shield" isOn={config.enabled} onChange={setEnabled} />
      </View>
      <ProblemBanner state={state} />
      {state === 'off' && !hasCheckedLinks && (
        <>
          <WarningPreview />
          <AppText color="secondaryText">
            Get a warning the moment a risky link arrives, even while Pretap is closed.
          </AppText>
        </>
      )}
      {state === 'off' && (
        <Button
          label={isAccessGranted ? 'Turn on the shield' : 'Set up the shield'}
          onPress={() => setEnabled(true)}
        />
      )}
      {activity && (state === 'on' || hasCheckedLinks) && <WeekChart week={activity.week} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
