import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radius, spacing } from '../theme';

interface CardProps {
  children: ReactNode;
  /** For the card that overlaps a header. */
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A padded card. */
export function Card({ children, isRaised, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, isRaised && styles.raised, style]}>{children}</View>;
}

/** A card of rows, with a divider between each two children. */
export function RowCard({ children, style }: Omit<CardProps, 'isRaised'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a `RowCard`, for a virtualized list, where no view can wrap all rows. */
export function CardSegment({ children, isFirst, isLast }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  raised: { boxShadow: `0 8px 20px -6px ${colors.shadow}` },
  divider: { height: 1, backgroundColor: colors.border },
  segment: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSegment: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
