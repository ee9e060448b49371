import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { LiveRegion } from '../../components/LiveRegion';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DEFAULT_SETTINGS, SETTING_RANGES } from '../../core/model/settings';
import type { LimitName } from '../../hooks/settings/useLimitSettings';
import { createStyles, radius, spacing } from '../../theme';
import { formatLimit, LIMIT_DEFINITIONS } from './limitDefinitions';
import { Slider } from './Slider';

interface LimitPickerProps {
  limitName: LimitName;
  value: number;
  onChange(value: number): void;
}

/** Steps for an exact value, a slider for a rough one and presets for the usual ones. None can leave the range. */
export function LimitPicker({ limitName, value, onChange }: LimitPickerProps): ReactElement {
  const styles = useStyles();
  const { min, max } = SETTING_RANGES[limitName];
  const { title, unit, presets } = LIMIT_DEFINITIONS[limitName];
  const valueText = formatLimit(limitName, value);
  return (
    <View style={styles.picker}>
      <View style={styles.stepper}>
        <View style={styles.stepButton}>
          <IconButton
            icon="remove"
            label="Decrease"
            color="primary"
            isDisabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
        </View>
        <LiveRegion style={styles.value}>
          <AppText variant="display" isCentered maxFontSizeMultiplier={1.5}>
            {valueText}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCentered>
            Default: {DEFAULT_SETTINGS[limitName]}
          </AppText>
        </LiveRegion>
        <View style={styles.stepButton}>
          <IconButton
            icon="add"
            label="Increase"
            color="primary"
            isDisabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </View>
      </View>
      <Slider label={title} value={value} valueText={valueText} min={min} max={max} onChange={onChange} />
      <SegmentedControl
        label={`Usual number of ${unit}s`}
        options={presets.map((preset) => ({ value: String(preset), label: String(preset) }))}
        value={String(value)}
        onChange={(preset) => onChange(Number(preset))}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  picker: { gap: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stepButton: { borderRadius: radius.control, backgroundColor: colors.tones.primary.tint },
  value: { flex: 1 },
}));
