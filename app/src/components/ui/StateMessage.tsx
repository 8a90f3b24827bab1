import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface StateMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: ReactNode;
  action?: ButtonProps;
  /** Takes only its own height, above other content, instead of the centre of the screen. */
  isInline?: boolean;
}

/** An empty, error or result state: what happened, and what to do next. */
export function StateMessage({ icon, tone, title, message, action, isInline }: StateMessageProps) {
  return (
    <Column
      gap="lg"
      align="center"
      justify="center"
      style={[styles.container, !isInline && styles.centered]}
    >
      <IconTile icon={icon} tone={tone} size="large" />
      <Column gap="sm" style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  centered: { flexGrow: 1, paddingVertical: SPACING.xxl },
  texts: { width: '100%', maxWidth: 340 },
  action: { minWidth: 240 },
});
