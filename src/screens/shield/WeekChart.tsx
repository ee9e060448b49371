import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { DayActivity, WeekActivity } from '../../core/shield/weekActivity';
import { formatCount, formatNumber } from '../../core/text/formatCount';
import { createStyles, radius, spacing } from '../../theme';

const CHART_HEIGHT = 56;
const MIN_SEGMENT_HEIGHT = 5;
const SEGMENT_GAP = 2;
/** Keeps a week with one link from drawing a full-height bar. */
const MIN_SCALE_COUNT = 5;

export function WeekChart({ week }: { week: WeekActivity }): ReactElement {
  const styles = useStyles();
  const { days, checkedCount, warningCount } = week;
  const scaleCount = Math.max(
    MIN_SCALE_COUNT,
    ...days.map((day) => Math.max(day.checkedCount, day.warningCount)),
  );
  return (
    <View style={styles.chart}>
      <View style={styles.totals}>
        <Total
          count={checkedCount}
          label={checkedCount === 1 ? 'link checked' : 'links checked'}
          isWarning={false}
        />
        <Total count={warningCount} label={warningCount === 1 ? 'warning' : 'warnings'} isWarning />
        <AppText variant="caption" color="secondaryText" style={styles.period}>
          7 days
        </AppText>
      </View>
      <View style={styles.days}>
        {days.map((day, index) => (
          <DayColumn key={index} day={day} scaleCount={scaleCount} isToday={index === days.length - 1} />
        ))}
        {checkedCount + warningCount === 0 && (
          <AppText
            variant="caption"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.emptyText}
          >
            No links have arrived this week.
          </AppText>
        )}
      </View>
    </View>
  );
}

interface TotalProps {
  count: number;
  label: string;
  isWarning: boolean;
}

function Total({ count, label, isWarning }: TotalProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible>
      <AppText variant="title">{formatNumber(count)}</AppText>
      <View style={styles.legend}>
        <View style={[styles.legendDot, isWarning ? styles.warningFill : styles.checkedFill]} />
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
      </View>
    </View>
  );
}

interface DayColumnProps {
  day: DayActivity;
  scaleCount: number;
  isToday: boolean;
}

function DayColumn({ day, scaleCount, isToday }: DayColumnProps): ReactElement {
  const styles = useStyles();
  const { date, checkedCount, warningCount } = day;
  const safeCount = checkedCount - warningCount;
  const getHeight = (count: number): number =>
    Math.max(MIN_SEGMENT_HEIGHT, (count / scaleCount) * (CHART_HEIGHT - MIN_SEGMENT_HEIGHT - SEGMENT_GAP));
  const counts = `${formatCount(checkedCount, 'link')} checked, ${formatCount(warningCount, 'warning')}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${isToday ? 'Today' : format(date, 'EEEE')}: ${counts}`}
      style={styles.day}
    >
      <View style={styles.bar}>
        {warningCount > 0 && (
          <View style={[styles.segment, styles.warningFill, { height: getHeight(warningCount) }]} />
        )}
        {safeCount > 0 && (
          <View style={[styles.segment, styles.checkedFill, { height: getHeight(safeCount) }]} />
        )}
        {checkedCount + warningCount === 0 && <View style={[styles.segment, styles.emptySegment]} />}
      </View>
      <AppText variant="label" color={isToday ? 'text' : 'secondaryText'} maxFontSizeMultiplier={1.3}>
        {format(date, 'EEEEEE')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.lg },
  period: { marginLeft: 'auto', marginTop: spacing.xs },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legendDot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
  days: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: spacing.xxl, height: CHART_HEIGHT, justifyContent: 'flex-end', gap: SEGMENT_GAP },
  segment: { borderRadius: MIN_SEGMENT_HEIGHT },
  checkedFill: { backgroundColor: colors.tones.primary.solid },
  warningFill: { backgroundColor: colors.tones.malicious.text },
  emptyText: { position: 'absolute', top: spacing.md, left: 0, right: 0 },
  emptySegment: { height: MIN_SEGMENT_HEIGHT, backgroundColor: colors.border },
}));
