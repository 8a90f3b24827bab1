import type { AssignmentStatus } from '@orada/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { Icon, Pressable, Row, Text } from '../ui';
import { AssignmentStatusBadge } from './AssignmentStatusBadge';

interface AssignmentRowProps {
  title: string;
  status: AssignmentStatus;
  onPress?: () => void;
}

/** A job's title and its assignment's status, for a `ListCard`. */
export function AssignmentRow({ title, status, onPress }: AssignmentRowProps) {
  const content = (
    <Row style={styles.row}>
      <Row fill wrap justify="space-between">
        <Text weight="bold">{title}</Text>
        <AssignmentStatusBadge status={status} />
      </Row>
      {onPress && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </Row>
  );
  return onPress ? <Pressable onPress={onPress}>{content}</Pressable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.md },
});
