import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CancelButton } from '../../components/CancelButton';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatEntryCount } from '../../core/text/formatCount';
import { useCancelRefresh, useRefreshFeed, useRefreshProgress } from '../../hooks/ioc/useFeeds';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { FeedWithList } from '../../services/feed/FeedService';
import { spacing } from '../../theme';
import { FORMAT_LABELS, SOURCE_STYLES } from '../iocCommon/iocStyles';
import { FeedResult } from './FeedResult';
import { RefreshProgressView } from './RefreshProgressView';

interface FeedCardProps {
  feedWithList: FeedWithList;
  now: number;
  onEdit(): void;
}

export function FeedCard({ feedWithList, now, onEdit }: FeedCardProps): ReactElement {
  const { feed, list } = feedWithList;
  const isOnline = useIsOnline();
  const refresh = useRefreshFeed();
  const cancelRefresh = useCancelRefresh(feed.id);
  const progress = useRefreshProgress(feed.id);
  return (
    <RowCard>
      <ListRow
        icon={SOURCE_STYLES.feed.icon}
        tone={list.enabled ? 'primary' : 'neutral'}
        title={list.name}
        subtitle={describeFeed(feedWithList)}
        onPress={() => router.navigate(`/lists/${list.id}`)}
      />
      <View style={styles.body}>
        <AppText variant="mono" color="secondaryText" numberOfLines={3} style={styles.url}>
          {maskPassword(feed.url)}
        </AppText>
        {progress ? (
          <RefreshProgressView progress={progress} />
        ) : (
          <FeedResult feedWithList={feedWithList} now={now} />
        )}
        <View style={styles.actions}>
          <Button
            label="Edit"
            accessibilityLabel={`Edit ${list.name}`}
            variant="neutral"
            style={styles.editButton}
            onPress={onEdit}
          />
          {progress ? (
            <CancelButton
              label="Stop"
              accessibilityLabel={`Stop refreshing ${list.name}`}
              variant="secondary"
              icon="close"
              style={styles.refreshButton}
              onPress={cancelRefresh}
            />
          ) : (
            <Button
              label="Refresh now"
              accessibilityLabel={`Refresh now, ${list.name}`}
              variant="secondary"
              icon="refresh"
              style={styles.refreshButton}
              isDisabled={!isOnline}
              onPress={() => refresh.mutate(feedWithList)}
            />
          )}
        </View>
      </View>
    </RowCard>
  );
}

/** "12,408 entries · CSV (detected)" */
function describeFeed({ feed, list }: FeedWithList): string {
  const formatLabel = FORMAT_LABELS[feed.format];
  // Until a download succeeds, there is nothing to have detected the format from.
  const detectedFormat = feed.report ? `${formatLabel} (detected)` : 'Auto format';
  const parts = [formatEntryCount(list.entryCount), feed.isFormatDetected ? detectedFormat : formatLabel];
  return (list.enabled ? parts : [...parts, 'Off']).join(' · ');
}

function maskPassword(href: string): string {
  return href.replace(/^(https?:\/\/)[^/]*@/, '$1•••@');
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  editButton: { flexGrow: 1 },
  refreshButton: { flexGrow: 3 },
  url: { paddingHorizontal: spacing.xs },
});
