import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING, type Tone } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface InfoRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** An icon tile with a bold title and a subtitle, for a `ListCard`. */
export function InfoRow({ icon, tone, title, subtitle, trailing, onPress }: InfoRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column fill>
        <Text weight="bold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {onPress && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </Row>
  );
  return onPress ? <Pressable onPress={onPress}>{content}</Pressable> : content;
}

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A settings entry that opens a screen or a sheet, for a `ListCard`. */
export function MenuRow({ icon, label, value, isDestructive = false, onPress }: MenuRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Pressable onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />
        <Column fill style={!isLargeText && styles.labelAndValue}>
          <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
          {value ? (
            <Text
              variant="caption"
              color="textMuted"
              align={isLargeText ? 'left' : 'right'}
              fill={!isLargeText}
              numberOfLines={isLargeText ? 2 : 1}
            >
              {value}
            </Text>
          ) : null}
        </Column>
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </Row>
    </Pressable>
  );
}

/** One action in the menu of a `Sheet`. */
export function MenuAction({ icon, label, isDestructive, onPress }: Omit<MenuRowProps, 'value'>) {
  return (
    <Pressable onPress={onPress}>
      <Row gap="md" style={styles.action}>
        <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
        <Text weight="medium" color={isDestructive ? 'danger' : 'text'} fill>
          {label}
        </Text>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.md },
  action: { paddingVertical: 6 },
  labelAndValue: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
});
