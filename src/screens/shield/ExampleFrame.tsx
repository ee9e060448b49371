import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createStyles, radius, spacing } from '../../theme';

/** A drawing's text scales less than the text that explains it. */
export const EXAMPLE_FONT_SCALE = 1.3;

interface ExampleFrameProps {
  caption: string;
  children: ReactNode;
}

/** A drawing of one row of Android's own interface. Screen readers get its caption only. */
export function ExampleFrame({ caption, children }: ExampleFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={caption} style={styles.backdrop}>
      <View style={styles.row}>{children}</View>
      <AppText variant="label" color="primary" isCentered maxFontSizeMultiplier={EXAMPLE_FONT_SCALE}>
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.tones.primary.tint,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 4px 10px -2px ${colors.shadow}`,
  },
}));
