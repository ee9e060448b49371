import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';

const NUMBER_SIZE = 24;

export function NumberedSteps({ steps }: { steps: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <View style={styles.number}>
            <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: spacing.md, paddingHorizontal: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tones.primary.tint,
  },
  text: { flex: 1 },
}));
