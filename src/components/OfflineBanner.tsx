import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { createStyles, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Reveal } from './Reveal';

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  consequence?: string;
  /** Rounded, for use inside a card. Otherwise it spans the screen under the header. */
  isInset?: boolean;
}

export function OfflineBanner({ consequence, isInset }: OfflineBannerProps): ReactElement | null {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View role="alert" style={[styles.clip, isInset && styles.insetClip]}>
      <Reveal offsetY={-36} style={[styles.banner, isInset && styles.insetBanner]}>
        <Icon name="cloud-offline" size={18} color="suspicious" />
        <View style={styles.texts}>
          <AppText variant="captionStrong" color="suspicious">
            You’re offline
          </AppText>
          {consequence && <AppText variant="caption">{consequence}</AppText>}
        </View>
      </Reveal>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  clip: { overflow: 'hidden' },
  insetClip: { borderRadius: radius.control },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    backgroundColor: colors.tones.suspicious.tint,
  },
  insetBanner: { paddingHorizontal: spacing.md },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
