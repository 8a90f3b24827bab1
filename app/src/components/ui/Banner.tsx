import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type Tone, TONES } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button, type ButtonProps } from './Button';
import { CaptionIcon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  /** A `danger` banner is announced to screen readers when it appears. */
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  actions?: Omit<ButtonProps, 'variant' | 'style'>[];
}

export function Banner({
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  title,
  message,
  actions = [],
}: BannerProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const actionColor = tone === 'neutral' ? 'primary' : foreground;
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <CaptionIcon icon={icon} color={foreground} size={18} />
      <Column fill>
        {title ? (
          <Text variant="caption" weight="bold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" weight="medium" color={foreground}>
          {message}
        </Text>
        {actions.length > 0 && (
          <Row wrap gap="xl" lineGap="none" style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="link" labelColor={actionColor} {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.input },
  actions: { marginTop: -SPACING.xs, marginBottom: -10 },
});
