import type { ReactElement } from 'react';
import { createStyles, radius } from '../theme';
import { Icon, type IconName } from './Icon';
import type { ColorName } from './resolveColor';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

/** The translucent square button of a screen header. */
export function HeaderButton({
  icon,
  label,
  onPress,
}: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, styles.headerButton]}>
      <Icon name={icon} size={22} color="onSolid" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignItems: 'center' },
  headerButton: { borderRadius: radius.control, backgroundColor: colors.solidOverlay },
  disabled: { opacity: 0.35 },
}));
