import type { Assignment } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useInspectorNames } from '../../hooks/useInspectorNames';
import { Avatar, Column, Icon, InfoRow, ListCard, Pressable, Row, Text } from '../ui';

/** The inspector who holds the job, and the link to the review of their form. */
export function AssignmentCard({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { id: assignmentId, inspectorId, acceptedAt, submittedAt, status } = assignment;
  const name = useInspectorNames([inspectorId])(inspectorId);
  const statusLabel = t(`catalogue.assignmentStatus.${status}`);

  return (
    <ListCard>
      <Pressable onPress={() => navigation.navigate('InspectorDetail', { inspectorId })}>
        <Row gap="md" style={styles.inspector}>
          <Avatar name={name} />
          <Column fill>
            <Text weight="bold">{name}</Text>
            <Text variant="caption" color="textMuted">
              {t('adminJobs.detail.accepted', { time: formatDateTime(acceptedAt, 'inline') })}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="textMuted" size={18} />
        </Row>
      </Pressable>
      {submittedAt !== null && (
        <InfoRow
          icon={ClipboardCheck}
          title={t('adminJobs.detail.openReview')}
          subtitle={`${statusLabel} · ${formatDateTime(Math.max(submittedAt, assignment.reviewedAt ?? 0))}`}
          onPress={() => navigation.navigate('SubmissionReview', { assignmentId })}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  inspector: { paddingVertical: SPACING.md },
});
