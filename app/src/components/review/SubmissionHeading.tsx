import type { Assignment, Submission } from '@orada/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useInspectorNames } from '../../hooks/useInspectorNames';
import { Column, Icon, Pressable, Row, Text } from '../ui';

interface SubmissionHeadingProps {
  assignment: Assignment;
  submission: Submission;
}

/** The job, the inspector, the time and the fee. It links to the job. */
export function SubmissionHeading({ assignment, submission }: SubmissionHeadingProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { job, jobId, inspectorId } = assignment;
  const getInspectorName = useInspectorNames([inspectorId]);
  const details = [
    getInspectorName(inspectorId),
    formatDateTime(submission.submittedAt, 'inline'),
    formatMoney(job.feeMinor),
  ];
  return (
    <Pressable
      accessibilityHint={t('review.openJob')}
      onPress={() => navigation.navigate('AdminJobDetail', { jobId })}
    >
      <Row>
        <Column fill>
          <Text testID="review-title" variant="heading">
            {job.title}
          </Text>
          <Text color="textMuted">{details.filter((detail) => detail !== '').join(' · ')}</Text>
        </Column>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
    </Pressable>
  );
}
