import type { Inspector } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { InspectorHeading } from '../common/InspectorHeading';
import { WorkAreaCard } from '../common/WorkAreaCard';
import { Banner, SectionHeader } from '../ui';
import { ContactCard } from './ContactCard';
import { ExpertiseCard } from './ExpertiseCard';
import { InspectorEarnings } from './InspectorEarnings';
import { InspectorJobs } from './InspectorJobs';

export function InspectorDetails({ inspector }: { inspector: Inspector }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { status, appliedAt, rejectionReason, suspensionReason } = inspector;
  const reason = rejectionReason ?? suspensionReason;
  return (
    <>
      <InspectorHeading
        inspector={inspector}
        subtitle={t('inspectors.applicationAge', { age: formatAge(appliedAt) })}
      />
      {reason ? <Banner tone="warning" title={t('registration.reason')} message={reason} /> : null}
      {(status === 'approved' || status === 'suspended') && (
        <>
          <InspectorJobs inspector={inspector} />
          <InspectorEarnings inspectorId={inspector.id} />
        </>
      )}
      <SectionHeader title={t('profile.expertise')} />
      <ExpertiseCard inspector={inspector} />
      <SectionHeader title={t('profile.workArea')} />
      <WorkAreaCard inspector={inspector} />
      <SectionHeader title={t('inspectors.detail.contact')} />
      <ContactCard inspector={inspector} />
    </>
  );
}
