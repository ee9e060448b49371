import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import type { IocList } from '../../core/model/iocList';
import { formatEntryCount } from '../../core/text/formatCount';
import { useFeeds } from '../../hooks/ioc/useFeeds';
import { usePickFile } from '../../hooks/ioc/useIocImport';
import { useIocLists } from '../../hooks/ioc/useIocLists';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { FeedSheet } from '../feedSources/FeedSheet';
import { SOURCE_STYLES } from '../iocCommon/iocStyles';
import { ListSettingsSheet } from '../iocCommon/ListSettingsSheet';
import { AddMenu, ADD_BUTTON_CLEARANCE, type AddAction } from './AddMenu';
import { IocListRow } from './IocListRow';
import { NewListSheet } from './NewListSheet';

type OpenSheet = { name: 'newList' | 'addFeed' } | { name: 'listSettings'; list: IocList };

export function IocListsScreen(): ReactElement {
  const listsQuery = useIocLists();
  const feeds = useFeeds().data ?? [];
  const filePick = usePickFile();
  const now = useNow();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeSheet = (): void => setSheet(null);
  const lists = listsQuery.data;

  const addActions: AddAction[] = [
    {
      label: 'New list',
      description: 'Type your own entries',
      icon: SOURCE_STYLES.manual.icon,
      onPress: () => setSheet({ name: 'newList' }),
    },
    {
      label: 'Import file',
      description: 'Text, hosts, CSV or JSON',
      icon: SOURCE_STYLES.file.icon,
      onPress() {
        if (filePick.isPending) return;
        filePick.mutate(undefined, { onSuccess: (isPicked) => isPicked && router.navigate('/lists/import') });
      },
    },
    {
      label: 'Add feed',
      description: 'Fetch a published list',
      icon: SOURCE_STYLES.feed.icon,
      onPress: () => setSheet({ name: 'addFeed' }),
    },
  ];

  return (
    <Screen
      title="IOC lists"
      subtitle="Known-bad links to watch for."
      actions={
        <HeaderButton icon="logo-rss" label="Feed sources" onPress={() => router.navigate('/feeds')} />
      }
      banner={<OfflineBanner consequence="Your lists still work." />}
    >
      <View aria-hidden={isMenuOpen} style={styles.scrollArea}>
        <ScrollView contentContainerStyle={styles.content}>
          {!lists && <QueryFallback query={listsQuery} />}
          {lists?.length === 0 && <NoLists actions={addActions} />}
          {lists && lists.length > 0 && (
            <>
              <RowCard>
                {lists.map((list) => (
                  <IocListRow
                    key={list.id}
                    list={list}
                    feed={feeds.find(({ feed }) => feed.id === list.feedId)?.feed}
                    now={now}
                    onEdit={() => setSheet({ name: 'listSettings', list })}
                  />
                ))}
              </RowCard>
              <AppText variant="caption" color="secondaryText" style={styles.footnote}>
                {describeCoverage(lists)}
              </AppText>
            </>
          )}
        </ScrollView>
      </View>
      <AddMenu actions={addActions} isOpen={isMenuOpen} setIsOpen={setIsMenuOpen} />
      {sheet?.name === 'newList' && <NewListSheet onClose={closeSheet} />}
      {sheet?.name === 'addFeed' && (
        <FeedSheet onClose={closeSheet} onAdded={() => router.navigate('/feeds')} />
      )}
      {sheet?.name === 'listSettings' && (
        <ListSettingsSheet list={sheet.list} onClose={closeSheet} onDeleted={closeSheet} />
      )}
    </Screen>
  );
}

function NoLists({ actions }: { actions: AddAction[] }): ReactElement {
  return (
    <View style={styles.noLists}>
      <EmptyState
        isCompact
        icon="list"
        title="No lists yet"
        message="An IOC (indicator of compromise) is a site, link or IP address known to be dangerous. Pretap marks any link on your lists as Malicious."
      />
      <RowCard>
        {actions.map(({ label, description, icon, onPress }) => (
          <ListRow key={label} title={label} subtitle={description} icon={icon} onPress={onPress} />
        ))}
      </RowCard>
    </View>
  );
}

function describeCoverage(lists: IocList[]): string {
  const entryCount = lists.reduce((sum, list) => sum + (list.enabled ? list.entryCount : 0), 0);
  const coverage =
    entryCount > 0
      ? `Every scan checks ${formatEntryCount(entryCount)}, and a match is marked Malicious.`
      : 'No list with entries is on, so scans check none.';
  return `${coverage} IOC stands for indicator of compromise.`;
}

const styles = StyleSheet.create({
  scrollArea: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingBottom: ADD_BUTTON_CLEARANCE },
  noLists: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  footnote: { paddingHorizontal: spacing.xs },
});
