import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { NumberedSteps } from '../../components/NumberedSteps';
import { useShieldActions } from '../../hooks/shield/useShieldActions';
import { RestrictedSettingsHelp } from '../shield/RestrictedSettingsHelp';
import { AccessSettingPreview } from './AccessSettingPreview';
import { SetupStep } from './SetupStep';

const STEPS = [
  'Tap “Grant access” to open Android’s settings.',
  'Switch on notification access for Pretap, and confirm.',
  'Come back here.',
];

export function AccessStep(): ReactElement {
  const { requestAccess } = useShieldActions();
  return (
    <SetupStep
      stepNumber={2}
      title="Let Pretap see notifications"
      message="That’s where it spots a risky link, before you have a chance to tap it."
      footer={
        <>
          <Button label="Grant access" onPress={requestAccess} />
          <RestrictedSettingsHelp />
        </>
      }
    >
      <Card>
        <AccessSettingPreview />
        <NumberedSteps steps={STEPS} />
      </Card>
      <Notice
        icon="lock-closed"
        title="Android’s wording may sound alarming"
        message="It says the app can read, dismiss and reply to all your notifications. Pretap only looks for links, and you can undo this any time."
      />
    </SetupStep>
  );
}
