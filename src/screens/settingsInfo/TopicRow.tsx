import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { spacing, type Tone } from '../../theme';

export interface Topic {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

/** A row for reading. Unlike `ListRow`, it keeps its icon beside the title of a long text. */
export function TopicRow({ icon, tone, title, text }: Topic): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
