import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Reveal } from '../components/Reveal';
import { Touchable } from '../components/Touchable';
import { hideToast, useToastStore } from '../store/toastStore';
import { createStyles, radius, spacing } from '../theme';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Clears the add button above the tab bar, and the two rows of a result's footer. */
const BOTTOM_OFFSET = 144;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <View
      style={[
        styles.layer,
        { bottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <Reveal key={message} offsetY={16} style={styles.toast}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="onSolid" />
        <AppText variant="captionStrong" color="onSolid" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="bodyBold" color="toastAction" isCentered>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Reveal>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  layer: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
}));
