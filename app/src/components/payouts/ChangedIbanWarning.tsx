import { type Earning, hasIbanChangedSincePayout } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useInspectorsById } from '../../hooks/useInspectorNames';
import { Banner } from '../ui';

/** Names every changed IBAN among `earnings`, since "Select all" includes rows never seen. */
export function ChangedIbanWarning({ earnings }: { earnings: Earning[] }) {
  const { t } = useTranslation();
  const inspectorsById = useInspectorsById(earnings.map((earning) => earning.inspectorId));
  const names = Object.values(inspectorsById ?? {}).flatMap((inspector) =>
    inspector && hasIbanChangedSincePayout(inspector) ? [inspector.fullName] : [],
  );
  if (names.length === 0) return null;
  return (
    <Banner tone="warning" message={t('payouts.export.ibanWarning', { names: names.join(', ') })} />
  );
}
