import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import { HISTORY_KINDS, type HistoryFilter, type HistoryKind } from '../../core/model/history';
import { VERDICTS, type Verdict } from '../../core/model/scan';
import { VERDICT_LABELS } from '../../core/text/verdictLabels';
import { spacing } from '../../theme';
import { FilterChip, type FilterOption } from './FilterChip';
import { HISTORY_KIND_STYLES } from './historyKinds';

const KIND_OPTIONS: FilterOption<HistoryKind>[] = [
  { value: null, label: 'All kinds', icon: 'apps' },
  ...HISTORY_KINDS.map((kind) => ({
    value: kind,
    label: HISTORY_KIND_STYLES[kind].filterLabel,
    icon: HISTORY_KIND_STYLES[kind].icon,
  })),
];

const VERDICT_OPTIONS: FilterOption<Verdict>[] = [
  { value: null, label: 'Any verdict', icon: 'apps' },
  ...VERDICTS.map((verdict) => ({
    value: verdict,
    label: VERDICT_LABELS[verdict],
    ...VERDICT_STYLES[verdict],
  })),
];

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange(filter: HistoryFilter): void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactElement {
  return (
    <View style={styles.filters}>
      <FilterChip
        title="Kind"
        options={KIND_OPTIONS}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <FilterChip
        title="Verdict"
        options={VERDICT_OPTIONS}
        value={filter.verdict}
        onChange={(verdict) => onChange({ ...filter, verdict })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
