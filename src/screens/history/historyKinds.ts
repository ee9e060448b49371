import type { IconName } from '../../components/Icon';
import type { HistoryKind } from '../../core/model/history';

export const HISTORY_KIND_STYLES: Record<HistoryKind, { filterLabel: string; icon: IconName }> = {
  scan: { filterLabel: 'Scans', icon: 'scan' },
  shield_alert: { filterLabel: 'Shield alerts', icon: 'shield-half' },
  open_anyway: { filterLabel: 'Opened links', icon: 'open-outline' },
  ioc_import: { filterLabel: 'List imports', icon: 'document-text' },
  ioc_edit: { filterLabel: 'List edits', icon: 'create' },
  feed_fetch: { filterLabel: 'Feed refreshes', icon: 'cloud-download' },
};
