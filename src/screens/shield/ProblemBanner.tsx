import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { ShieldState } from '../../core/model/shield';
import { useShieldActions, type ShieldActions } from '../../hooks/shield/useShieldActions';
import { spacing } from '../../theme';
import { RestrictedSettingsHelp } from './RestrictedSettingsHelp';
import { SHIELD_STATE_STYLES } from './shieldStateStyles';

interface Problem {
  title: string;
  message: string;
  actionLabel: string;
  actionName: keyof Pick<ShieldActions, 'requestAccess' | 'openAccessSettings' | 'requestAlertPermission'>;
}

const PROBLEMS: Partial<Record<ShieldState, Problem>> = {
  needsAccess: {
    title: 'Almost there',
    message: 'Allow notification access for Pretap in Android’s settings. Your messages are never kept.',
    actionLabel: 'Grant access',
    actionName: 'requestAccess',
  },
  accessRevoked: {
    title: 'Notification access was removed',
    message: 'Without it Pretap can’t see new links, so the shield turned itself off.',
    actionLabel: 'Grant access',
    actionName: 'requestAccess',
  },
  disconnected: {
    title: 'Android disconnected the shield',
    message: 'Pretap is trying to reconnect. If it can’t, switch its notification access off and on again.',
    actionLabel: 'Open access settings',
    actionName: 'openAccessSettings',
  },
  alertsBlocked: {
    title: 'Pretap’s notifications are off',
    message:
      'You won’t hear about risky links in time. If Android’s settings open, tap Notifications and switch them on.',
    actionLabel: 'Allow warnings',
    actionName: 'requestAlertPermission',
  },
};

/** Says why the shield is not working, and offers the one action that fixes it. */
export function ProblemBanner({ state }: { state: ShieldState }): ReactElement | null {
  const actions = useShieldActions();
  const problem = PROBLEMS[state];
  if (!problem) return null;
  return (
    <View style={styles.banner}>
      <Notice
        tone={SHIELD_STATE_STYLES[state].tone}
        icon="alert-circle"
        title={problem.title}
        message={problem.message}
      />
      <View>
        <Button label={problem.actionLabel} onPress={actions[problem.actionName]} />
        {state === 'needsAccess' && <RestrictedSettingsHelp style={styles.secondaryAction} />}
        {state === 'accessRevoked' && (
          <Button
            label="Leave it off"
            variant="text"
            style={styles.secondaryAction}
            onPress={() => actions.setEnabled(false)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md },
  secondaryAction: { marginTop: spacing.xs, marginBottom: -spacing.sm },
});
