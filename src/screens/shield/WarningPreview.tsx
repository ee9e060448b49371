import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { EXAMPLE_FONT_SCALE, ExampleFrame } from './ExampleFrame';

export function WarningPreview(): ReactElement {
  return (
    <ExampleFrame caption="Example warning">
      <IconTile icon="warning" tone="malicious" size={36} />
      <View style={styles.texts}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={EXAMPLE_FONT_SCALE}>
          Suspicious link in Messages
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={EXAMPLE_FONT_SCALE}>
          It pretends to be your bank.
        </AppText>
      </View>
    </ExampleFrame>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
