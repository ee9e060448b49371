import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ScrollScreen } from '../../components/ScrollScreen';
import { spacing } from '../../theme';
import { RecentSection } from './RecentSection';
import { ScanCard } from './ScanCard';
import { ShieldChip } from './ShieldChip';

export function HomeScreen(): ReactElement {
  return (
    <ScrollScreen
      title="Pretap"
      actions={<ShieldChip />}
      hero={
        <View style={styles.hero}>
          <AppText variant="display" color="onSolid" maxFontSizeMultiplier={1.5}>
            Not sure about a&nbsp;link?
          </AppText>
          <AppText color="onSolid" maxFontSizeMultiplier={1.5}>
            Check it before you tap it.
          </AppText>
        </View>
      }
    >
      <ScanCard />
      <RecentSection />
      <View style={styles.privacyNote}>
        <Icon name="lock-closed-outline" size={14} />
        <AppText variant="caption" color="secondaryText" style={styles.privacyText}>
          Checked on this phone. No account, no tracking.
        </AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  privacyText: { flexShrink: 1 },
});
