import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Divider } from './Layout';
import { Pressable } from './Pressable';

interface CardProps extends PropsWithChildren {
  /** Makes the card one control, which must not contain another control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  if (onPress) return <Pressable onPress={onPress} style={[styles.card, style]} {...props} />;
  return <View style={[styles.card, style]} {...props} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.listCard}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListCardItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive rows look like one `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  listCard: { gap: 0, paddingVertical: SPACING.xs },
  item: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  firstItem: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastItem: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
