import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useShieldActions } from '../../hooks/shield/useShieldActions';
import { WarningPreview } from '../shield/WarningPreview';
import { SetupStep } from './SetupStep';

interface AlertsStepProps {
  isBlocked: boolean;
  onSkip(): void;
}

export function AlertsStep({ isBlocked, onSkip }: AlertsStepProps): ReactElement {
  const { requestAlertPermission } = useShieldActions();
  return (
    <SetupStep
      stepNumber={3}
      title="Let Pretap warn you"
      message="You’ll hear from it only about a risky link, or if the shield stops working."
      footer={
        <>
          <Button label={isBlocked ? 'Open settings' : 'Allow warnings'} onPress={requestAlertPermission} />
          <Button label="Not now" variant="text" onPress={onSkip} />
        </>
      }
    >
      {isBlocked && (
        <Notice
          tone="suspicious"
          icon="notifications-off"
          title="Pretap’s notifications are off"
          message="Open its settings, tap Notifications and switch them on."
        />
      )}
      <Card>
        <WarningPreview />
        <AppText variant="caption" color="secondaryText">
          A warning can appear on your lock screen, so it never shows the link or the message.
        </AppText>
      </Card>
    </SetupStep>
  );
}
