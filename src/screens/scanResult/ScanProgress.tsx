import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LiveRegion } from '../../components/LiveRegion';
import { ProgressBar } from '../../components/ProgressBar';
import { useScanPhase } from '../../hooks/useScans';
import type { ScanPhase } from '../../services/scan/ScanService';
import { spacing, useColors } from '../../theme';

const PHASE_STEPS: Record<ScanPhase, { number: number; label: string }> = {
  followingRedirects: { number: 1, label: 'Following the link' },
  readingPage: { number: 2, label: 'Reading the page' },
  runningScripts: { number: 3, label: 'Watching what the page does' },
};
const STEP_COUNT = 3;

export function ScanProgress({ scanId }: { scanId: string }): ReactElement | null {
  const colors = useColors();
  const phase = useScanPhase(scanId);
  if (!phase) return null;
  const step = PHASE_STEPS[phase];
  return (
    <Card>
      <LiveRegion style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.tones.primary.text} />
        <AppText variant="bodyStrong" style={styles.label}>
          {step.label}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {step.number} of {STEP_COUNT}
        </AppText>
      </LiveRegion>
      <ProgressBar label="Scan progress" fraction={(step.number - 0.5) / STEP_COUNT} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
