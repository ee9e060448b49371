import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatCount } from '../../core/text/formatCount';
import { useTrustedHosts } from '../../hooks/shield/useTrustedHosts';

export function TrustedSitesSection(): ReactElement {
  const hostCount = useTrustedHosts().data?.length ?? 0;
  return (
    <Section title="Sites">
      <RowCard>
        <ListRow
          icon="ribbon"
          title="Trusted sites"
          subtitle={hostCount > 0 ? `No warnings for ${formatCount(hostCount, 'site')}` : 'None yet'}
          onPress={() => router.navigate('/shield/trusted')}
        />
      </RowCard>
    </Section>
  );
}
