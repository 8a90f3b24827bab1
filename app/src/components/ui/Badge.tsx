import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { RADIUS, type Tone, TONES } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface BadgeProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
}

export function Badge({ icon, label, tone }: BadgeProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Row style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={14} />
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    columnGap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.sheet,
  },
});
