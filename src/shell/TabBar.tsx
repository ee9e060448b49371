import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useShieldState } from '../hooks/shield/useShieldState';
import { createStyles, radius, spacing } from '../theme';

interface Tab {
  routeName: string;
  label: string;
  /** Absent for the Shield tab, which shows its state in a raised button. */
  icons?: { active: IconName; inactive: IconName };
}

export const TABS: Tab[] = [
  { routeName: 'index', label: 'Home', icons: { active: 'home', inactive: 'home-outline' } },
  { routeName: 'history', label: 'History', icons: { active: 'time', inactive: 'time-outline' } },
  { routeName: 'shield', label: 'Shield' },
  { routeName: 'lists', label: 'Lists', icons: { active: 'list', inactive: 'list-outline' } },
  { routeName: 'settings', label: 'Settings', icons: { active: 'settings', inactive: 'settings-outline' } },
];

const ICON_SIZE = 24;
const RAISED_BUTTON_SIZE = 62;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {TABS.map(({ routeName, label, icons }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            {icons ? (
              <Icon name={isActive ? icons.active : icons.inactive} size={ICON_SIZE} color={color} />
            ) : (
              <RaisedShield />
            )}
            <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function RaisedShield(): ReactElement {
  const styles = useStyles();
  const isOn = useShieldState() === 'on';
  return (
    <View style={[styles.raisedButton, isOn && styles.activeRaisedButton]}>
      <Icon
        name={isOn ? 'shield-checkmark' : 'shield-outline'}
        size={26}
        color={isOn ? 'onSolid' : 'primary'}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  raisedButton: {
    width: RAISED_BUTTON_SIZE,
    height: RAISED_BUTTON_SIZE,
    marginTop: ICON_SIZE - RAISED_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.tones.primary.tint,
    boxShadow: `0 -4px 10px -4px ${colors.shadow}`,
  },
  activeRaisedButton: { backgroundColor: colors.tones.primary.solid },
}));
