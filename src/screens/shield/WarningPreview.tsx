import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { createStyles, radius, spacing } from '../../theme';

/** A drawing of a warning above the message that caused it. */
export function WarningPreview(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="An example of a warning" style={styles.backdrop}>
      <View style={styles.notification}>
        <IconTile icon="warning" tone="malicious" size={36} />
        <View style={styles.texts}>
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
            Suspicious link in Messages
          </AppText>
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
            It pretends to be your bank.
          </AppText>
        </View>
      </View>
      <View style={styles.message} />
      <AppText variant="label" color="primary" isCentered maxFontSizeMultiplier={1.3} style={styles.caption}>
        Example warning
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.tones.primary.tint,
  },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 4px 10px -2px ${colors.shadow}`,
  },
  texts: { flex: 1 },
  message: {
    height: spacing.sm,
    marginHorizontal: spacing.lg,
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
    backgroundColor: colors.card,
    opacity: 0.6,
  },
  caption: { marginTop: spacing.sm },
}));
