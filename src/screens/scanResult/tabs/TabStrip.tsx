import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { ANIMATION_DURATION_MS, createStyles, radius, spacing } from '../../../theme';
import { TAB_NAMES, type TabName } from './tabDefinitions';

/** How much of the previous tab stays in view when the strip scrolls to the active one. */
const SCROLL_MARGIN = 96;

interface TabStripProps {
  activeTab: TabName;
  /** The tabs that hold a medium or high finding. They get a dot. */
  warningTabs: TabName[];
  onSelect(tab: TabName): void;
}

export function TabStrip({ activeTab, warningTabs, onSelect }: TabStripProps): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [layouts, setLayouts] = useState<Partial<Record<TabName, LayoutRectangle>>>({});
  const { x = 0, width = 0 } = layouts[activeTab] ?? {};

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(x - SCROLL_MARGIN, 0), animated: !isMotionReduced });
  }, [x, isMotionReduced]);

  const underlineStyle = useAnimatedStyle(() => ({
    left: withTiming(x, { duration: ANIMATION_DURATION_MS }),
    width: withTiming(width, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollView}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {TAB_NAMES.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-label={tab}
            aria-selected={tab === activeTab}
            accessibilityHint={warningTabs.includes(tab) ? 'Has warning signs' : undefined}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts((current) => ({ ...current, [tab]: layout }))
            }
            onPress={() => onSelect(tab)}
            style={styles.tab}
          >
            <View>
              <AppText variant="captionStrong" color={tab === activeTab ? 'text' : 'secondaryText'}>
                {tab}
              </AppText>
              {warningTabs.includes(tab) && <View style={styles.dot} />}
            </View>
          </Touchable>
        ))}
        <Animated.View style={[styles.underline, underlineStyle]} />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.lg },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
  dot: {
    position: 'absolute',
    top: 0,
    right: -8,
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.tones.malicious.text,
  },
  underline: {
    position: 'absolute',
    bottom: 0,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.tones.primary.text,
  },
}));
