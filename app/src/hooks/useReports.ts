import { type ClientReportFilter, toTurkiyeDate } from '@orada/domain';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import { fetchReportCounts } from '../services/queries/reports';
import { createReportFileName } from '../services/reports/createReportFileName';
import { embedPhotos } from '../services/reports/embedPhotos';
import { fetchClientCsv } from '../services/reports/fetchClientCsv';
import { renderVisitReport } from '../services/reports/renderVisitReport';
import type { ReportedVisit, TaskControl } from '../services/reports/types';
import { useLanguage } from './useLanguage';
import { REVIEW_QUERY_KEY } from './useReviews';

/** Runs `runTask` with a progress count. Cancelling or unmounting aborts it. */
function useReportTask<Input>(runTask: (input: Input, control: TaskControl) => Promise<void>) {
  const [doneCount, setDoneCount] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: (input: Input) => {
      abortController.current = new AbortController();
      setDoneCount(0);
      return runTask(input, { signal: abortController.current.signal, onProgress: setDoneCount });
    },
  });

  function cancelTask() {
    abortController.current?.abort();
    mutation.reset();
  }
  return { mutation, doneCount, cancelTask };
}

export function useSharePdfReport() {
  const { clock, fileSharer, imageCompressor, temporaryFiles } = useServices();
  const { api } = useUserServices();
  const language = useLanguage();
  return useReportTask(async (visit: ReportedVisit, control) => {
    const { assignment, submission } = visit;
    const dependencies = { api, imageCompressor, temporaryFiles };
    const photos = await embedPhotos(dependencies, submission.photos, control);
    const date = toTurkiyeDate(submission.submittedAt);
    await fileSharer.sharePdf(
      createReportFileName([assignment.job.title, date], 'pdf'),
      renderVisitReport({ ...visit, photos }, language, clock),
    );
  });
}

export interface CsvReportRequest {
  filter: ClientReportFilter;
  companyName: string;
  formName: string;
}

export function useShareCsvReport() {
  const { fileSharer } = useServices();
  const { api } = useUserServices();
  const language = useLanguage();
  return useReportTask(async ({ filter, companyName, formName }: CsvReportRequest, control) => {
    const { templateVersion, fromDate, toDate } = filter;
    await fileSharer.shareCsv(
      createReportFileName([companyName, formName, `v${templateVersion}`, fromDate, toDate], 'csv'),
      await fetchClientCsv(api, { ...filter, language }, control),
    );
  });
}

export function useReportCounts(filter: ClientReportFilter | undefined) {
  const { firestore } = useServices().firebase;
  return useQuery({
    queryKey: [...REVIEW_QUERY_KEY, 'reportCounts', filter],
    queryFn: filter ? () => fetchReportCounts(firestore, filter) : skipToken,
  });
}
