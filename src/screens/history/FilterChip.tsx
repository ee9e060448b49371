import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { RowCard } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { RadioRow } from '../../components/RadioRow';
import { Touchable } from '../../components/Touchable';
import { createStyles, radius, spacing, type Tone } from '../../theme';

export interface FilterOption<Value> {
  /** Null for the option that filters nothing. */
  value: Value | null;
  label: string;
  icon: IconName;
  tone?: Tone;
}

interface FilterChipProps<Value> {
  title: string;
  options: FilterOption<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

export function FilterChip<Value extends string>({
  title,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label;
  const color = value ? 'primary' : 'text';
  return (
    <>
      <Touchable aria-label={`${title}: ${label}`} onPress={() => setIsOpen(true)}>
        <View style={[styles.chip, value && styles.activeChip]}>
          <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
          <Icon name="chevron-down" size={14} color={color} />
        </View>
      </Touchable>
      <BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RowCard>
          {options.map((option) => (
            <RadioRow
              key={option.label}
              title={option.label}
              icon={option.icon}
              tone={option.tone}
              isSelected={option.value === value}
              onSelect={() => {
                onChange(option.value);
                setIsOpen(false);
              }}
            />
          ))}
        </RowCard>
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  activeChip: { borderColor: colors.tones.primary.text, backgroundColor: colors.tones.primary.tint },
}));
