import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import type { IocType } from '../../core/model/ioc';
import { spacing } from '../../theme';
import { TYPE_STYLES } from '../iocCommon/iocStyles';

const EXAMPLES: { type: IocType; title: string; value: string }[] = [
  { type: 'domain', title: 'A whole site', value: 'bad.example' },
  { type: 'url', title: 'One page', value: 'site.example/login' },
  { type: 'ip', title: 'An IP address or range', value: '203.0.113.0/24' },
  { type: 'regex', title: 'A pattern (regex)', value: '/parcel-\\d+/' },
];

export function NoEntries({ isFeed }: { isFeed: boolean }): ReactElement {
  if (isFeed) {
    return (
      <EmptyState
        icon="cloud-download"
        title="No entries yet"
        message="They appear here once a refresh of the feed succeeds."
      />
    );
  }
  return (
    <View style={styles.container}>
      <EmptyState
        isCompact
        icon="create"
        title="No entries yet"
        message="Any link that matches an entry is marked Malicious. An entry can be:"
      />
      <RowCard>
        {EXAMPLES.map(({ type, title, value }) => (
          <ListRow
            key={type}
            icon={TYPE_STYLES[type].icon}
            tone="neutral"
            title={title}
            subtitle={
              <AppText variant="mono" color="secondaryText">
                {value}
              </AppText>
            }
          />
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
