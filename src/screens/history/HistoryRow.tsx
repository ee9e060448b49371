import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { HostText } from '../../components/HostText';
import { ListRow } from '../../components/ListRow';
import { VerdictBadge } from '../../components/VerdictBadge';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import { isScanEvent, type HistoryEntry } from '../../core/model/history';
import { VERDICT_LABELS } from '../../core/text/verdictLabels';
import { parseUrl } from '../../core/url/parseUrl';
import { useAppLabel } from '../../hooks/useAppLabel';
import { HISTORY_KIND_STYLES } from './historyKinds';

interface HistoryRowProps {
  entry: HistoryEntry;
  timeLabel: string;
  /** Shortens the subtitle to leave room for a relative time. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Offered to screen readers, which cannot swipe the row. */
  onDelete?(): void;
}

function describeAction({ kind, scan, detail }: HistoryEntry): string | null {
  if (kind === 'shield_alert') return 'Shield alert';
  if (kind === 'open_anyway') return 'Opened';
  if (kind !== 'scan') return detail;
  if (scan?.trigger === 'share') return 'Shared link';
  return scan?.kind === 'dynamic' ? 'Full scan' : 'Static scan';
}

export function HistoryRow({
  entry,
  timeLabel,
  isCompact,
  isDisabled,
  onDelete,
}: HistoryRowProps): ReactElement {
  const { kind, scan, summary } = entry;
  const url = isScanEvent(entry) ? parseUrl(summary) : null;
  const appLabel = useAppLabel(kind === 'shield_alert' ? (scan?.sourceApp ?? null) : null);
  const action = isCompact && kind === 'shield_alert' ? 'Shield' : describeAction(entry);
  const subtitle = [action, appLabel, timeLabel].filter(Boolean).join(' · ');
  const isChecking = scan?.status === 'running' && entry.verdict === 'unknown';
  const verdict = isChecking ? null : entry.verdict;
  const verdictStyle = verdict && VERDICT_STYLES[verdict];

  return (
    <ListRow
      icon={verdictStyle && kind !== 'open_anyway' ? verdictStyle.icon : HISTORY_KIND_STYLES[kind].icon}
      tone={verdictStyle?.tone}
      aria-label={[url?.unicodeHostname ?? summary, verdict && VERDICT_LABELS[verdict], subtitle]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={onDelete && [{ name: 'delete', label: 'Delete' }]}
      onAccessibilityAction={onDelete}
      onPress={() => router.navigate(`/${url ? 'scan' : 'lists'}/${entry.refId}`)}
      disabled={isDisabled}
      title={
        url ? (
          <HostText url={url} />
        ) : (
          <AppText variant="bodyStrong" numberOfLines={2}>
            {summary}
          </AppText>
        )
      }
      subtitle={
        <AppText variant="caption" color="secondaryText" numberOfLines={3}>
          {subtitle}
        </AppText>
      }
      badge={isChecking ? <Badge label="Checking…" /> : verdict && <VerdictBadge verdict={verdict} />}
    />
  );
}
