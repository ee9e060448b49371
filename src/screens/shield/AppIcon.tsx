import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAppIcon } from '../../hooks/shield/useAppIcon';
import type { InstalledApp } from '../../platform/AppDirectory';
import { createStyles, radius } from '../../theme';

const ICON_SIZE = 40;

/** The app's launcher icon, or its initial if it has none. */
export function AppIcon({ packageName, label }: InstalledApp): ReactElement {
  const styles = useStyles();
  const uri = useAppIcon(packageName);
  if (uri) return <Image aria-hidden source={{ uri }} style={styles.icon} />;
  const [initial = ''] = label;
  return (
    <View aria-hidden style={[styles.icon, styles.initial]}>
      <AppText variant="heading" color="primary" maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  icon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: radius.control },
  initial: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tones.primary.tint },
}));
