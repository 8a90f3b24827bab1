import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName } from '../../constants/theme';
import { CaptionIcon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface StatRowProps {
  stats: { label: string; value: string; color?: ColorName }[];
}

/** Labelled values side by side. They wrap when they do not fit. */
export function StatRow({ stats }: StatRowProps) {
  return (
    <Row wrap gap="md" align="flex-start">
      {stats.map(({ label, value, color }) => (
        <Column key={label} accessible style={styles.stat}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text weight="bold" color={color}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** A small icon and a muted caption, such as an address or a date on a card. */
export function DetailLine({ icon, children }: PropsWithChildren<{ icon: LucideIcon }>) {
  return (
    <Row align="flex-start">
      <CaptionIcon icon={icon} color="textMuted" />
      <Text variant="caption" color="textMuted" fill>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, maxWidth: '100%' },
});
