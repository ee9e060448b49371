import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStyles } from '../theme';

interface ModalLayerProps {
  /** Names the dialog for screen readers. */
  title: string;
  isVisible: boolean;
  /** Called for a tap on the scrim and for Android's back button. */
  onClose(): void;
  placement: 'center' | 'flex-end';
  children: ReactNode;
}

/** The scrim and keyboard avoidance under dialogs and sheets. Its children unmount while it is hidden. */
export function ModalLayer({
  title,
  isVisible,
  onClose,
  placement,
  children,
}: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  // A tapped warning or a share can open another screen at any time, and a modal would stay on top of it.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      aria-label={title}
      visible={isVisible && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { justifyContent: placement }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => onClose()} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
