import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createStyles, spacing } from '../../theme';
import type { SlideContent } from './slides';

interface SlideProps extends SlideContent {
  width: number;
  isCurrent: boolean;
}

/** The illustration takes the room that the text leaves. Large text scrolls. */
export function Slide({ Illustration, title, text, width, isCurrent }: SlideProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      bounces={false}
      style={{ width }}
      contentContainerStyle={styles.content}
    >
      <View aria-hidden style={styles.stage}>
        <View style={styles.illustration}>
          <Illustration />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {text}
        </AppText>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1 },
  stage: { flexGrow: 1, minHeight: 160, backgroundColor: colors.header },
  illustration: { position: 'absolute', top: 0, bottom: spacing.lg, left: spacing.lg, right: spacing.lg },
  texts: {
    gap: spacing.sm,
    // Room for a title and four lines, so that the indigo edge stays level from slide to slide.
    minHeight: 156,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxxl,
  },
}));
