import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import type { ScanKind } from '../../core/model/scan';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSystemActions } from '../../hooks/useSystemActions';
import { createStyles, radius, spacing } from '../../theme';
import { useTextScan } from './useTextScan';

export function ScanCard(): ReactElement {
  const styles = useStyles();
  const systemActions = useSystemActions();
  const isOnline = useIsOnline();
  const { scanText, pendingKind, linkPicker } = useTextScan('manual');
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  async function pasteText(): Promise<void> {
    const clipboardText = await systemActions.readClipboard().catch(() => '');
    if (clipboardText) changeText(clipboardText);
    else setErrorMessage('There’s nothing to paste. Copy a link or a message first.');
  }

  function submitText(kind: ScanKind): void {
    const inputError = scanText(text, kind, () => setText(''));
    setErrorMessage(inputError);
    if (inputError) systemActions.playHaptic('error');
    else Keyboard.dismiss();
  }

  return (
    <Card isRaised>
      <OfflineBanner isInset consequence="Static scans still work." />
      <TextField
        label="Link or message"
        isLabelHidden
        isAddress
        placeholder="Link or message"
        icon={text ? undefined : 'link'}
        value={text}
        onChangeText={changeText}
        errorMessage={errorMessage}
        multiline
        maxFontSizeMultiplier={1.4}
        inputMode="url"
        enterKeyHint="go"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => submitText('static')}
        trailing={
          text ? (
            <IconButton icon="close-circle" label="Clear" onPress={() => changeText('')} />
          ) : (
            <Touchable aria-label="Paste" onPress={pasteText} style={styles.pasteTarget}>
              <View style={styles.pasteButton}>
                <Icon name="clipboard-outline" size={16} color="primary" />
                <AppText variant="captionStrong" color="primary" maxFontSizeMultiplier={1.3}>
                  Paste
                </AppText>
              </View>
            </Touchable>
          )
        }
      />
      <ButtonRow>
        <View style={styles.choice}>
          <Button
            label="Static scan"
            icon="flash"
            variant="secondary"
            isLoading={pendingKind === 'static'}
            onPress={() => submitText('static')}
          />
          <AppText variant="label" color="secondaryText" isCentered>
            Checks the address
          </AppText>
        </View>
        <View style={styles.choice}>
          <Button
            label="Full scan"
            icon="scan"
            isDisabled={!isOnline}
            isLoading={pendingKind === 'dynamic'}
            onPress={() => submitText('dynamic')}
          />
          <AppText variant="label" color="secondaryText" isCentered>
            Also visits the site
          </AppText>
        </View>
      </ButtonRow>
      {linkPicker}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  pasteTarget: { paddingRight: spacing.sm },
  pasteButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.control - spacing.xs,
    backgroundColor: colors.tones.primary.tint,
  },
  choice: { gap: spacing.xs },
}));
