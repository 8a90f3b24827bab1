import type { JobTerms, Site, Submission } from '@orada/domain';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { formatCoordinates } from '../../i18n/numberFormatters';
import { formatProximity } from '../../i18n/reviewTexts';
import { ProximityDiagram } from '../location/ProximityDiagram';
import { DetailLine, Divider, Row, Sheet, StatRow, Text } from '../ui';

interface EvidenceSheetProps {
  job: JobTerms;
  /** The pin and radius against which `submission` was checked. */
  site: Site;
  submission: Submission;
  onClose: () => void;
}

function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible wrap lineGap="none" justify="space-between">
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="caption" weight="bold">
        {value}
      </Text>
    </Row>
  );
}

export function EvidenceSheet({ job, site, submission, onClose }: EvidenceSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const proximity = formatProximity(formatters, submission, site);
  return (
    <Sheet title={t('review.evidence.sheetTitle')} onClose={onClose}>
      <ProximityDiagram
        site={site}
        position={submission}
        positionLabel={t('review.evidence.inspector')}
        tone="success"
      />
      <StatRow
        stats={(['distance', 'accuracy', 'radius'] as const).map((name) => ({
          label: t(`review.evidence.${name}`),
          value: proximity[name],
        }))}
      />
      <Divider />
      <FactRow label={t('review.evidence.window')} value={formatters.formatWindow(job)} />
      {(['fixTime', 'submittedAt', 'receivedAt'] as const).map((name) => (
        <FactRow
          key={name}
          label={t(`review.evidence.${name}`)}
          value={formatters.formatDateTime(submission[name])}
        />
      ))}
      <FactRow label={t('review.evidence.coordinates')} value={formatCoordinates(submission)} />
      <Divider />
      <DetailLine icon={Smartphone}>{t('review.evidence.source')}</DetailLine>
    </Sheet>
  );
}
