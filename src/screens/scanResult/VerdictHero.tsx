import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LiveRegion } from '../../components/LiveRegion';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import type { ResultSummary } from '../../core/result/summarizeResult';
import { VERDICT_LABELS } from '../../core/text/verdictLabels';
import { useSystemActions } from '../../hooks/useSystemActions';
import { spacing } from '../../theme';
import { ScoreGauge } from './ScoreGauge';

const VERDICT_HAPTICS = { safe: 'success', suspicious: 'warning', malicious: 'error' } as const;

interface VerdictHeroProps {
  summary: ResultSummary;
  /** True while a scan runs that has found nothing yet. */
  isChecking: boolean;
}

export function VerdictHero({
  summary: { verdict, score, headline },
  isChecking,
}: VerdictHeroProps): ReactElement {
  const systemActions = useSystemActions();
  useEffect(() => {
    if (verdict !== 'unknown') systemActions.playHaptic(VERDICT_HAPTICS[verdict]);
  }, [systemActions, verdict]);

  return (
    <View style={styles.hero}>
      <LiveRegion style={styles.texts}>
        <View style={styles.verdict}>
          <Icon name={isChecking ? 'scan' : VERDICT_STYLES[verdict].icon} size={28} color="onSolid" />
          <AppText role="heading" variant="display" color="onSolid" maxFontSizeMultiplier={1.3}>
            {isChecking ? 'Checking…' : VERDICT_LABELS[verdict]}
          </AppText>
        </View>
        <AppText color="onSolid" maxFontSizeMultiplier={1.6}>
          {headline}
        </AppText>
      </LiveRegion>
      <ScoreGauge score={verdict === 'unknown' ? null : score} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  verdict: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
