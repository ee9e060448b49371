import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing, useColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Reveal } from './Reveal';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

/** An inline banner: a warning, an error or a note, with an optional way forward. */
export function Notice({
  tone = 'primary',
  icon = 'information-circle',
  title,
  message,
  action,
  children,
}: NoticeProps): ReactElement {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <Reveal offsetY={-8} style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <LiveRegion style={styles.texts}>
        {title && (
          <AppText variant="bodyBold" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
        {children}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="bodyBold" color={tone}>
              {action.label}
            </AppText>
            <Icon name="chevron-forward" size={16} color={tone} />
          </Touchable>
        )}
      </LiveRegion>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radius.control },
  texts: { flex: 1, gap: 2 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
