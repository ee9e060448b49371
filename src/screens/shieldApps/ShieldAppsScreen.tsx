import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, useScrollEndPadding } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useWatchedApps } from '../../hooks/shield/useShieldActivity';
import type { WatchedApp } from '../../services/shield/ShieldActivityService';
import { spacing } from '../../theme';
import { AppRow } from '../shield/AppRow';

/** Lets "cafe" find "Café". */
function foldText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

export function ShieldAppsScreen(): ReactElement {
  const appsQuery = useWatchedApps();
  const [searchText, setSearchText] = useState('');
  const searchTerm = foldText(searchText.trim());
  const apps = appsQuery.data?.filter(({ label }) => foldText(label).includes(searchTerm));
  return (
    <Screen
      title="Apps"
      hasBackButton
      headerContent={<SearchField label="Search apps" value={searchText} onChangeText={setSearchText} />}
    >
      {apps ? <AppList apps={apps} /> : <QueryFallback query={appsQuery} />}
    </Screen>
  );
}

function AppList({ apps }: { apps: WatchedApp[] }): ReactElement {
  const paddingBottom = useScrollEndPadding();
  if (apps.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No apps found"
        message="Check the spelling, or try part of the name."
      />
    );
  }
  return (
    <FlashList
      data={apps}
      keyExtractor={({ packageName }) => packageName}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
      ListHeaderComponent={
        <AppText variant="caption" color="secondaryText" style={styles.introduction}>
          Switch an app off and the shield won’t read its notifications at all. New apps are watched from the
          start.
        </AppText>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === apps.length - 1}>
          <AppRow app={item} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
