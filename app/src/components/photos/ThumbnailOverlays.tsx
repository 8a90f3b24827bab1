import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { type ColorName, RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import { Icon, Pressable, Spinner } from '../ui';

export interface PhotoBadge {
  /** Without an icon, the badge shows a spinner. */
  icon?: LucideIcon;
  color: ColorName;
  /** Added to the thumbnail's accessibility label and to the viewer's caption. */
  label: string;
}

export function ThumbnailBadge({ icon, color }: PhotoBadge) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, styles.badge]}>
      {icon ? <Icon icon={icon} color={color} size={16} /> : <Spinner color={color} />}
    </View>
  );
}

export function ThumbnailDeleteButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.deleteButton}>
      <View style={[styles.disc, styles.deleteDisc]}>
        <Icon icon={X} color="onBrand" size={16} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  badge: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
    pointerEvents: 'none',
  },
  // The touch target overhangs the corner, so that a tap on the centre opens the photo.
  deleteButton: {
    position: 'absolute',
    top: -7,
    right: -7,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  deleteDisc: { backgroundColor: colors.scrim },
}));
