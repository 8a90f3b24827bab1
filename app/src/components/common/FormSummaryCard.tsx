import type { JobTerms } from '@orada/domain';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { formatFormSize, formatPhotoRange } from '../../i18n/formSummaryTexts';
import { InfoRow, ListCard } from '../ui';

/** What a job asks for: the form, the photos and how close to the site one must be. */
export function FormSummaryCard({ form, radiusM }: Pick<JobTerms, 'form' | 'radiusM'>) {
  const { t } = useTranslation();
  const { formatMetres } = useFormatters();
  return (
    <ListCard>
      <InfoRow icon={ClipboardList} title={form.name} subtitle={formatFormSize(t, form)} />
      <InfoRow
        icon={Camera}
        title={formatPhotoRange(t, form.minPhotoCount, form.maxPhotoCount)}
        subtitle={form.photoLabels.join(' · ')}
      />
      <InfoRow
        icon={LocateFixed}
        title={t('formSummary.submitOnSite')}
        subtitle={t('formSummary.withinRadius', { distance: formatMetres(radiusM) })}
      />
    </ListCard>
  );
}
