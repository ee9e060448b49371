import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Reveal } from '../../components/Reveal';
import { Touchable } from '../../components/Touchable';
import { useBackButton } from '../../hooks/useBackButton';
import { createStyles, radius, spacing } from '../../theme';

export interface AddAction {
  label: string;
  description: string;
  icon: IconName;
  onPress(): void;
}

interface AddMenuProps {
  actions: AddAction[];
  isOpen: boolean;
  /** Must keep its identity between renders, as a state setter does. */
  setIsOpen(isOpen: boolean): void;
}

const BUTTON_SIZE = 56;

/** The bottom padding that lets content scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.xl;

/** A floating button that opens into `actions`. It is no modal, because each action opens one of its own. */
export function AddMenu({ actions, isOpen, setIsOpen }: AddMenuProps): ReactElement {
  const styles = useStyles();

  useBackButton(isOpen, () => setIsOpen(false));
  // The menu closes when the user leaves the screen.
  useFocusEffect(useCallback(() => () => setIsOpen(false), [setIsOpen]));

  return (
    <>
      {isOpen && (
        <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={() => setIsOpen(false)} />
      )}
      <View style={styles.menu}>
        {isOpen &&
          actions.map(({ label, icon, onPress }, index) => (
            <Reveal key={label} offsetY={(actions.length - index) * spacing.lg}>
              <Touchable
                aria-label={label}
                style={styles.action}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
              >
                <Icon name={icon} color="primary" />
                <AppText variant="bodyStrong">{label}</AppText>
              </Touchable>
            </Reveal>
          ))}
        <Touchable
          aria-label="Add a list"
          aria-expanded={isOpen}
          style={styles.button}
          onPress={() => setIsOpen(!isOpen)}
        >
          <Icon name={isOpen ? 'close' : 'add'} size={28} color="onSolid" />
        </Touchable>
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.background, opacity: 0.88 },
  menu: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xl,
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px -2px ${colors.shadow}`,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    marginTop: spacing.xs,
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.tones.primary.solid,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
