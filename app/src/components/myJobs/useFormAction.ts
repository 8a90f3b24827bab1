import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getJobGroup, type JobEntry, type JobGroup } from '../../services/myJobs/jobGroups';
import type { ButtonProps } from '../ui';

type LabelKey = 'startForm' | 'continueForm' | 'correctForm' | 'openForm';

const LABEL_KEYS: Partial<Record<JobGroup, LabelKey>> = {
  assigned: 'startForm',
  in_progress: 'continueForm',
  returned: 'correctForm',
  refused: 'openForm',
};

/** Returns the button that opens the form, if there is something to fill in. */
export function useFormAction(entry: JobEntry): ButtonProps | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labelKey = LABEL_KEYS[getJobGroup(entry)];
  if (!labelKey || !entry.work) return undefined;
  return {
    label: t(`myJobs.actions.${labelKey}`),
    onPress: () => navigation.navigate('FormFill', { assignmentId: entry.assignment.id }),
  };
}
