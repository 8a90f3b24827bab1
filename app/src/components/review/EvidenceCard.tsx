import {
  type Assignment,
  getSubmissionSite,
  type ReviewWarning,
  type Submission,
} from '@orada/domain';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { formatProximity, formatReviewWarning } from '../../i18n/reviewTexts';
import { Banner, Button, Card, Column, Icon, ProgressBar, Row, StatRow, Text } from '../ui';
import { EvidenceSheet } from './EvidenceSheet';
import { WARNING_ICONS } from './warningIcons';

interface EvidenceCardProps {
  assignment: Assignment;
  submission: Submission;
  warnings: ReviewWarning[];
  arrivedPhotoCount: number;
}

export function EvidenceCard({
  assignment,
  submission,
  warnings,
  arrivedPhotoCount,
}: EvidenceCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const site = getSubmissionSite(assignment, submission);
  const { distance, accuracy } = formatProximity(formatters, submission, site);
  const photoCount = submission.photos.length;
  const isAwaitingPhotos = arrivedPhotoCount < photoCount;
  const photoFraction = t('common.fraction', { number: arrivedPhotoCount, total: photoCount });

  return (
    <Card>
      <Row>
        <Icon icon={MapPinCheck} color="success" size={22} />
        <Text role="heading" weight="bold" fill>
          {t('review.evidence.title')}
        </Text>
        <Button
          variant="link"
          label={t('review.evidence.details')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.detailsButton}
        />
      </Row>
      <StatRow
        stats={[
          { label: t('review.evidence.distance'), value: distance },
          { label: t('review.evidence.accuracy'), value: accuracy },
          {
            label: t('review.evidence.photos'),
            value: photoCount === 0 ? '0' : photoFraction,
            color: isAwaitingPhotos ? 'warning' : 'text',
          },
        ]}
      />
      {isAwaitingPhotos && (
        <ProgressBar
          label={t('review.evidence.photos')}
          fractions={[arrivedPhotoCount / photoCount]}
        />
      )}
      {warnings.length > 0 && (
        <Column gap="xs">
          {warnings.map((warning) => (
            <Banner
              key={warning.type}
              tone="warning"
              icon={WARNING_ICONS[warning.type]}
              message={formatReviewWarning(t, formatters, warning)}
            />
          ))}
        </Column>
      )}
      {isSheetOpen && (
        <EvidenceSheet
          job={assignment.job}
          site={site}
          submission={submission}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, so that the row keeps the title's height.
  detailsButton: { marginVertical: -SPACING.md },
});
