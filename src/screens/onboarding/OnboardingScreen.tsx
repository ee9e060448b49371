import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { useUpdateSettings } from '../../hooks/useSettings';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Slide } from './Slide';
import { listSlides } from './slides';
import { useSlidePager } from './useSlidePager';

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasShield = useServices().context.notificationSource.isSupported;
  const finishOnboarding = useFinishOnboarding();
  const { slideIndex, slideWidth, showSlide, scrollViewProps } = useSlidePager();
  const slides = listSlides(hasShield);
  const isLastSlide = slideIndex === slides.length - 1;
  const isOfferingShield = isLastSlide && hasShield;

  function renderMainButton(): ReactElement {
    if (!isLastSlide) return <Button label="Next" onPress={() => showSlide(slideIndex + 1)} />;
    if (!hasShield) return <Button label="Get started" onPress={() => finishOnboarding('home')} />;
    return (
      <Button
        label="Turn on the shield"
        icon="shield-checkmark"
        onPress={() => finishOnboarding('shieldSetup')}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <View style={styles.brand}>
          <AppText variant="title" color="onSolid" maxFontSizeMultiplier={1.5}>
            Pretap
          </AppText>
        </View>
        {!isLastSlide && (
          <Touchable onPress={() => finishOnboarding('home')} style={styles.skipButton}>
            <AppText variant="bodyBold" color="onSolid" maxFontSizeMultiplier={1.5}>
              Skip
            </AppText>
          </Touchable>
        )}
      </View>
      <ScrollView
        testID="slides"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        {...scrollViewProps}
      >
        {slides.map((slide, index) => (
          <Slide key={slide.title} {...slide} width={slideWidth} isCurrent={index === slideIndex} />
        ))}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
        <View
          accessible
          role="img"
          aria-label={`Page ${slideIndex + 1} of ${slides.length}`}
          aria-live="polite"
          style={styles.dots}
        >
          {slides.map(({ title }, index) => (
            <View key={title} style={[styles.dot, index === slideIndex && styles.currentDot]} />
          ))}
        </View>
        {renderMainButton()}
        {/* Always laid out, so that the main button stays under the thumb on the last slide. */}
        <View style={styles.secondaryAction}>
          {isOfferingShield && (
            <Button label="Not now" variant="text" onPress={() => finishOnboarding('home')} />
          )}
        </View>
      </View>
    </View>
  );
}

type Destination = 'home' | 'shieldSetup';

function useFinishOnboarding(): (destination: Destination) => void {
  const { mutate: updateSettings } = useUpdateSettings();
  const destinationRef = useRef<Destination>('home');
  // The stored setting makes the navigator replace this screen with the tabs. Setup opens after that, on top
  // of them, so that going back from it leads into the app.
  useEffect(
    () => () => {
      if (destinationRef.current === 'shieldSetup') router.push('/shield/setup');
    },
    [],
  );
  return (destination) => {
    destinationRef.current = destination;
    updateSettings({ hasCompletedOnboarding: true }, { onError: () => (destinationRef.current = 'home') });
  };
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
    backgroundColor: colors.header,
  },
  brand: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  skipButton: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.solidOverlay,
  },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.xxl },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.inactiveControl },
  currentDot: { width: 24, backgroundColor: colors.tones.primary.text },
  secondaryAction: { minHeight: MIN_TOUCH_SIZE },
}));
