import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { IocType } from '../../core/model/ioc';
import type { IocList } from '../../core/model/iocList';
import { useSetListEnabled } from '../../hooks/ioc/useIocLists';
import { createStyles, radius, spacing } from '../../theme';
import { TYPE_OPTIONS } from '../iocCommon/iocStyles';

interface EntryListHeaderProps {
  list: IocList;
  type: IocType | null;
  onTypeChange(type: IocType | null): void;
}

/** Shorter lists fit on one screen. */
const MIN_FILTERED_ENTRY_COUNT = 8;
const FILTER_OPTIONS = [{ value: 'all', label: 'All' } as const, ...TYPE_OPTIONS];

export const READ_ONLY_MESSAGE =
  'These entries are read-only, because each refresh of the feed replaces them.';

export function EntryListHeader({ list, type, onTypeChange }: EntryListHeaderProps): ReactElement | null {
  const styles = useStyles();
  const enabling = useSetListEnabled(list.id);
  const isReadOnly = list.source === 'feed' && list.entryCount > 0;
  const hasTypeFilter = list.entryCount >= MIN_FILTERED_ENTRY_COUNT || type !== null;
  if (list.enabled && !isReadOnly && !hasTypeFilter) return null;
  return (
    <View style={styles.header}>
      {!list.enabled && (
        <Notice
          tone="suspicious"
          icon="pause-circle"
          title="This list is off"
          message="Scans and the shield don’t check its entries."
          action={{ label: 'Turn on', onPress: () => enabling.mutate(true) }}
        />
      )}
      {isReadOnly && <Notice icon="lock-closed" message={READ_ONLY_MESSAGE} />}
      {hasTypeFilter && (
        <View style={styles.typeFilter}>
          <SegmentedControl
            label="Filter by type"
            options={FILTER_OPTIONS}
            value={type ?? 'all'}
            onChange={(value) => onTypeChange(value === 'all' ? null : value)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  typeFilter: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.control + 1 },
}));
