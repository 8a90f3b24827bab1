import type { CallableOutput } from '@orada/domain';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { AssignmentRow } from '../common/AssignmentRow';
import { InfoRow, ListCard, PageIntro, SectionHeader } from '../ui';

export function DeletionConsequences({
  summary,
}: {
  summary: CallableOutput<'getDeletionSummary'>;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { forfeitedMinor, releasedJobs } = summary;
  return (
    <>
      <PageIntro title={t('profile.deletion.title')} message={t('profile.deletion.message')} />
      <ListCard>
        {forfeitedMinor > 0 && (
          <InfoRow
            icon={Wallet}
            tone="warning"
            title={t('profile.deletion.forfeitedTitle', { amount: formatMoney(forfeitedMinor) })}
            subtitle={t('profile.deletion.forfeitedDetail')}
          />
        )}
        <InfoRow
          icon={Trash}
          tone="danger"
          title={t('profile.deletion.erasedTitle')}
          subtitle={t('profile.deletion.erasedDetail')}
        />
        <InfoRow
          icon={Archive}
          tone="neutral"
          title={t('profile.deletion.keptTitle')}
          subtitle={t('profile.deletion.keptDetail')}
        />
      </ListCard>
      {releasedJobs.length > 0 && (
        <>
          <SectionHeader title={t('profile.deletion.releasedJobs')} count={releasedJobs.length} />
          <ListCard>
            {releasedJobs.map(({ assignmentId, title, status }) => (
              <AssignmentRow key={assignmentId} title={title} status={status} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
