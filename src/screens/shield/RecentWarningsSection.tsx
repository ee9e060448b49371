import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { HostText } from '../../components/HostText';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import { formatRelativeTime } from '../../core/text/formatTime';
import { VERDICT_LABELS } from '../../core/text/verdictLabels';
import { parseUrl } from '../../core/url/parseUrl';
import { useNow } from '../../hooks/useNow';
import type { RecentWarning } from '../../services/shield/ShieldActivityService';

export function RecentWarningsSection({ warnings }: { warnings: RecentWarning[] }): ReactElement | null {
  const now = useNow();
  if (warnings.length === 0) return null;
  return (
    <Section
      title="Latest warnings"
      action={{ label: 'See all', onPress: () => router.navigate('/history') }}
    >
      <RowCard>
        {warnings.map(({ scanId, normalizedUrl, verdict, appLabel, at }) => {
          const url = parseUrl(normalizedUrl);
          const displayedVerdict = verdict ?? 'unknown';
          const details = [VERDICT_LABELS[displayedVerdict], appLabel, formatRelativeTime(at, now)];
          return (
            <ListRow
              key={scanId}
              {...VERDICT_STYLES[displayedVerdict]}
              title={url ? <HostText url={url} /> : normalizedUrl}
              subtitle={details.filter(Boolean).join(' · ')}
              onPress={() => router.push(`/scan/${scanId}`)}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
