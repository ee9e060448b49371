import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, radius, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ModalLayer } from './ModalLayer';

interface ConfirmDialogProps {
  isVisible: boolean;
  icon: IconName;
  /** `malicious` also makes the confirming button red. */
  tone?: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirming?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  icon,
  tone = 'malicious',
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirming,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <ModalLayer title={title} isVisible={isVisible} onClose={onCancel} placement="center">
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.introduction}>
            <IconTile icon={icon} tone={tone} size={56} />
            <AppText role="heading" variant="title" isCentered style={styles.text}>
              {title}
            </AppText>
            <AppText color="secondaryText" isCentered style={styles.text}>
              {message}
            </AppText>
          </View>
          {children}
          <ButtonRow>
            <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant={tone === 'malicious' ? 'danger' : 'primary'}
              isLoading={isConfirming}
              onPress={onConfirm}
            />
          </ButtonRow>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 360,
    maxHeight: '85%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.xl, padding: spacing.xl, paddingTop: spacing.xxl },
  introduction: { alignItems: 'center', gap: spacing.sm },
  text: { alignSelf: 'stretch' },
}));
