import { MINUTE_MS } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { JobFallbackScreen } from '../../../components/adminJobs/JobFallbackScreen';
import { DraftErrorScreen } from '../../../components/jobForm/DraftErrorScreen';
import { ImportForm } from '../../../components/jobImport/ImportForm';
import { useCampaignBranchList } from '../../../hooks/useCampaign';
import { useDefaultJobValues } from '../../../hooks/useDefaultJobValues';
import { useNow } from '../../../hooks/useNow';
import { useStoredDraft } from '../../../hooks/useStoredDraft';
import { branchListSchema } from '../../../services/jobs/branchList';
import { createNextWindow, jobFormValuesSchema } from '../../../services/jobs/jobFormValues';
import type { ScreenProps } from '../../../types/navigation';

/** With `sourceJobId`, the import repeats the branches and settings of that job's campaign. */
export function JobImportScreen({ route }: ScreenProps<'JobImport'>) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const sourceJobId = route.params?.sourceJobId;
  const { sourceJob, defaultValues, query } = useDefaultJobValues(sourceJobId);
  const campaignQuery = useCampaignBranchList(sourceJob);
  // The list has its own key, so that a keystroke in the form does not rewrite thousands of rows.
  const draftName = `importDrafts/${sourceJobId ?? 'new'}`;
  const valuesDraft = useStoredDraft(`${draftName}/values`, jobFormValuesSchema);
  const listDraft = useStoredDraft(`${draftName}/list`, branchListSchema);
  const unreadDrafts = [valuesDraft, listDraft].filter((draft) => draft.hasReadError);
  const title = t('jobImport.title');

  if (!defaultValues) return <JobFallbackScreen title={title} query={query} />;
  if (sourceJob && !campaignQuery.data) {
    return <JobFallbackScreen title={title} query={campaignQuery} />;
  }
  if (unreadDrafts.length > 0) return <DraftErrorScreen title={title} drafts={unreadDrafts} />;
  if (valuesDraft.isLoading || listDraft.isLoading) return null;

  const defaultWindow = sourceJob ? createNextWindow(sourceJob, now) : defaultValues.window;
  return (
    <ImportForm
      defaultValues={{ ...defaultValues, window: defaultWindow }}
      initialList={listDraft.initialDraft ?? campaignQuery.data ?? null}
      valuesDraft={valuesDraft}
      listDraft={listDraft}
    />
  );
}
