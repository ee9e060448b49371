import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { navigateToTab } from '../../components/navigateToTab';
import { NumberedSteps } from '../../components/NumberedSteps';
import { Section } from '../../components/Section';
import { SHIELD_STATE_STYLES } from './shieldStateStyles';

const STEPS = [
  'Touch and hold the message, then choose Copy.',
  'Paste it on Pretap’s Home screen.',
  'Read the verdict before you open the link.',
];

export function UnavailableContent(): ReactElement {
  const { icon, tone, title, subtitle } = SHIELD_STATE_STYLES.unavailable;
  return (
    <>
      <Card isRaised>
        <EmptyState isCompact icon={icon} tone={tone} title={title} message={subtitle} />
      </Card>
      <Section title="Check a link yourself">
        <Card>
          <NumberedSteps steps={STEPS} />
          <Button label="Check a link" onPress={() => navigateToTab('/')} />
        </Card>
      </Section>
    </>
  );
}
