import { useCallback, useRef, useState, type RefObject } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useBackButton } from '../../hooks/useBackButton';

interface SlidePager {
  slideIndex: number;
  slideWidth: number;
  showSlide(index: number): void;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/** Keeps a paging ScrollView and the current index in step, through swipes, buttons and Android's back button. */
export function useSlidePager(): SlidePager {
  const ref = useRef<ScrollView>(null);
  const visibleIndexRef = useRef(0);
  const [slideIndex, setSlideIndex] = useState(0);
  const slideWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();

  const showSlide = useCallback(
    (index: number) => {
      setSlideIndex(index);
      ref.current?.scrollTo({ x: index * slideWidth, animated: !isMotionReduced });
    },
    [slideWidth, isMotionReduced],
  );

  // Only a change of the visible slide counts, so the start of an animation does not undo `showSlide`.
  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / slideWidth);
    if (visibleIndex === visibleIndexRef.current) return;
    visibleIndexRef.current = visibleIndex;
    setSlideIndex(visibleIndex);
  }

  function onContentSizeChange(): void {
    ref.current?.scrollTo({ x: slideIndex * slideWidth, animated: false });
  }

  useBackButton(slideIndex > 0, () => showSlide(slideIndex - 1));

  return {
    slideIndex,
    slideWidth,
    showSlide,
    scrollViewProps: { ref, onScroll, onContentSizeChange, scrollEventThrottle: 32 },
  };
}
