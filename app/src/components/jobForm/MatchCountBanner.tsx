import { parseCoordinates } from '@orada/domain';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMatchingInspectorCount } from '../../hooks/useJobs';
import type { JobFormValues } from '../../services/jobs/jobFormValues';
import { Banner } from '../ui';

/** The number of inspectors who would get an offer for the form's current values. */
export function MatchCountBanner() {
  const { t } = useTranslation();
  const { control } = useFormContext<JobFormValues>();
  const [type, text, expertise] = useWatch({ control, name: ['type', 'coordinates', 'expertise'] });
  const coordinates = parseCoordinates(useDebouncedValue(text));
  const { requiresExpertise } = expertise;
  // Optional tags do not affect the count, so changing them needs no request.
  const tags = requiresExpertise ? expertise.tags : [];
  const query = useMatchingInspectorCount(
    coordinates.ok ? { type, ...coordinates.value, tags, requiresExpertise } : null,
  );
  const count = query.data;

  if (!coordinates.ok) return null;
  if (count === undefined) {
    return (
      <Banner
        icon={UsersRound}
        message={t(query.isError ? 'jobForm.matches.failed' : 'jobForm.matches.counting')}
        actions={
          query.isError ? [{ label: t('common.retry'), onPress: () => void query.refetch() }] : []
        }
      />
    );
  }
  const group = requiresExpertise ? 'expert' : type;
  return count === 0 ? (
    <Banner tone="warning" icon={UsersRound} message={t(`jobForm.matches.none.${group}`)} />
  ) : (
    <Banner tone="success" icon={UsersRound} message={t(`jobForm.matches.${group}`, { count })} />
  );
}
