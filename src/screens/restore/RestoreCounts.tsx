import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { formatNumber } from '../../core/text/formatCount';
import { formatDayAndTime } from '../../core/text/formatTime';
import { useNow } from '../../hooks/useNow';
import type { MergeCounts, RestorePreview } from '../../services/backup/createRestorePreview';
import { spacing } from '../../theme';

const COUNT_ROWS: { section: keyof RestorePreview['counts']; title: string; icon: IconName }[] = [
  { section: 'history', title: 'History items', icon: 'time-outline' },
  { section: 'scans', title: 'Scan results', icon: 'scan-outline' },
  { section: 'iocLists', title: 'IOC lists', icon: 'list-outline' },
  { section: 'iocEntries', title: 'List entries', icon: 'link-outline' },
  { section: 'feeds', title: 'Feeds', icon: 'logo-rss' },
];

interface RestoreCountsProps {
  preview: RestorePreview;
  hasNewItems: boolean;
}

export function RestoreCounts({ preview: { file, counts }, hasNewItems }: RestoreCountsProps): ReactElement {
  const now = useNow();
  return (
    <Card isRaised>
      <View style={styles.row}>
        <IconTile
          icon={hasNewItems ? 'document-text' : 'checkmark-circle'}
          tone={hasNewItems ? 'primary' : 'safe'}
          size={48}
        />
        <View style={styles.heading}>
          <AppText role="heading" variant="heading">
            {hasNewItems ? 'Ready to restore' : 'Nothing new in this file'}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            Exported: {formatDayAndTime(file.exportedAt, now)}
          </AppText>
        </View>
      </View>
      <Divider />
      {COUNT_ROWS.map(({ section, ...rowProps }) => (
        <CountRow key={section} {...rowProps} {...counts[section]} />
      ))}
      {counts.feeds.presentCount > 0 && (
        <AppText variant="caption" color="secondaryText">
          A feed that this phone has already downloaded keeps its own entries.
        </AppText>
      )}
    </Card>
  );
}

function CountRow({
  title,
  icon,
  newCount,
  presentCount,
}: MergeCounts & { title: string; icon: IconName }): ReactElement {
  const newText = `${formatNumber(newCount)} new`;
  const presentText = `${formatNumber(presentCount)} already here`;
  return (
    <View accessible role="summary" aria-label={`${title}: ${newText}, ${presentText}`} style={styles.row}>
      <Icon name={icon} />
      <View style={styles.counts}>
        <View>
          <AppText variant="bodyStrong">{title}</AppText>
          {presentCount > 0 && (
            <AppText variant="caption" color="secondaryText">
              {presentText}
            </AppText>
          )}
        </View>
        <Badge label={newText} tone={newCount > 0 ? 'primary' : 'neutral'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
  counts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: 2,
  },
});
