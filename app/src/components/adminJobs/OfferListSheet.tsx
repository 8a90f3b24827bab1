import type { OfferStatus } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useJobOffers } from '../../hooks/useJobOffers';
import type { OfferWithInspector } from '../../services/queries/jobOffers';
import { PagedList } from '../common/PagedList';
import { Avatar, Banner, Column, Row, Sheet, Text } from '../ui';

function OfferRow({ offer, inspector }: OfferWithInspector) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const name = inspector?.fullName ?? t('common.deletedAccount');
  return (
    <Row gap="md" accessible>
      <Avatar name={name} />
      <Column fill>
        <Text weight="bold">{name}</Text>
        <Text variant="caption" color="textMuted">
          {offer.declineReason && `${t(`catalogue.declineReason.${offer.declineReason}`)} · `}
          {formatDateTime(offer.closedAt ?? offer.sentAt)}
        </Text>
      </Column>
    </Row>
  );
}

interface OfferListSheetProps {
  jobId: string;
  status: OfferStatus;
  onClose: () => void;
}

/** The inspectors whose offer for the job has `status`. */
export function OfferListSheet({ jobId, status, onClose }: OfferListSheetProps) {
  const { t } = useTranslation();
  const query = useJobOffers(jobId, status);
  return (
    <Sheet title={t(`adminJobs.offers.statuses.${status}`)} isScrollable={false} onClose={onClose}>
      <PagedList
        query={query}
        data={query.data ?? []}
        keyExtractor={({ offer }) => offer.id}
        renderItem={({ item }) => <OfferRow {...item} />}
        emptyState={<Banner message={t('adminJobs.offers.listPending')} />}
      />
    </Sheet>
  );
}
