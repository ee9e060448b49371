import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LiveRegion } from '../../components/LiveRegion';
import { Reveal } from '../../components/Reveal';
import { ScrollScreen } from '../../components/ScrollScreen';
import { createStyles, radius, spacing } from '../../theme';

export const SETUP_TITLE = 'Set up the shield';
const STEP_NUMBERS = [1, 2, 3];

interface SetupStepProps {
  stepNumber: number;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function SetupStep({ stepNumber, title, message, footer, children }: SetupStepProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollScreen
      title={SETUP_TITLE}
      subtitle={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
      hasBackButton
      footer={footer}
      headerContent={
        <View style={styles.progress}>
          {STEP_NUMBERS.map((number) => (
            <View key={number} style={[styles.segment, number <= stepNumber && styles.reachedSegment]} />
          ))}
        </View>
      }
    >
      <Reveal style={styles.content}>
        <LiveRegion style={styles.introduction}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
        </LiveRegion>
        {children}
      </Reveal>
    </ScrollScreen>
  );
}

const useStyles = createStyles((colors) => ({
  progress: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xs },
  segment: { flex: 1, height: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.solidTrack },
  reachedSegment: { backgroundColor: colors.onSolid },
  content: { gap: spacing.lg },
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
}));
