import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { NumberedSteps } from '../../components/NumberedSteps';
import { useShieldActions } from '../../hooks/shield/useShieldActions';

const STEPS = [
  'Open Pretap’s app info with the button below.',
  'Tap the three dots at the top right, then “Allow restricted settings”.',
  'Come back here and tap “Grant access” again.',
];

/** Android 13 and later lock notification access for an app that was not installed from a store. */
export function RestrictedSettingsHelp({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { openAppSettings } = useShieldActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label="Android won’t let me"
        variant="text"
        style={style}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Restricted setting"
        subtitle="If Pretap didn’t come from an app store, Android greys out the switch until you unlock it. Try the switch once first, then:"
        onClose={() => setIsSheetVisible(false)}
      >
        <NumberedSteps steps={STEPS} />
        <Button
          label="Open app info"
          onPress={() => {
            setIsSheetVisible(false);
            openAppSettings();
          }}
        />
      </BottomSheet>
    </>
  );
}
