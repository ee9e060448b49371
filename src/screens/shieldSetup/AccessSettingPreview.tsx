import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { EXAMPLE_FONT_SCALE, ExampleFrame } from '../shield/ExampleFrame';

export function AccessSettingPreview(): ReactElement {
  return (
    <ExampleFrame caption="The switch to look for">
      <AppText variant="captionStrong" maxFontSizeMultiplier={EXAMPLE_FONT_SCALE} style={styles.label}>
        Allow notification access
      </AppText>
      <Icon name="toggle" size={36} color="primary" />
    </ExampleFrame>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
