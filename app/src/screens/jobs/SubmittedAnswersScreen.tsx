import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobHeading } from '../../components/common/JobHeading';
import { AnswerList } from '../../components/form/AnswerList';
import { JobFallback } from '../../components/myJobs/JobFallback';
import { JobStatusBadge } from '../../components/myJobs/JobStatusBadge';
import { Button, Card, Row, Screen, ScreenHeader } from '../../components/ui';
import { useJobEntry, useSubmittedForm } from '../../hooks/useAssignments';
import { usePhotoUriLoader } from '../../hooks/usePhotoUri';
import { getLocalForm } from '../../services/myJobs/deliveries';
import { getJobGroup, type JobEntry } from '../../services/myJobs/jobGroups';
import type { ScreenProps } from '../../types/navigation';

interface AnswersProps {
  header: ReactNode;
  entry: JobEntry;
  form: Pick<ComponentProps<typeof AnswerList>, 'template' | 'answers' | 'photos'>;
}

function Answers({ header, entry, form }: AnswersProps) {
  const { id, job } = entry.assignment;
  const loadUri = usePhotoUriLoader(id);
  const summary = (
    <Card>
      <JobHeading
        category={job.companyCategory}
        title={job.title}
        subtitle={job.form.name}
        feeMinor={job.feeMinor}
      />
      <Row>
        <JobStatusBadge entry={entry} />
      </Row>
    </Card>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <AnswerList {...form} loadUri={loadUri} header={summary} />
    </Screen>
  );
}

function ServerAnswers({ header, entry }: Omit<AnswersProps, 'form'>) {
  const { t } = useTranslation();
  const query = useSubmittedForm(entry.assignment);
  if (!query.data) return <JobFallback title={t('myJobs.answersTitle')} query={query} />;
  return <Answers header={header} entry={entry} form={query.data} />;
}

export function SubmittedAnswersScreen({ navigation, route }: ScreenProps<'SubmittedAnswers'>) {
  const { t } = useTranslation();
  const { assignmentId } = route.params;
  const { entry, query } = useJobEntry(assignmentId);
  if (!entry) return <JobFallback title={t('myJobs.answersTitle')} query={query} />;

  // The form warns that an edit discards the queued proof.
  const editButton = getJobGroup(entry) === 'queued' && (
    <Button
      variant="link"
      label={t('common.edit')}
      onPress={() => navigation.replace('FormFill', { assignmentId })}
    />
  );
  const header = (
    <ScreenHeader
      title={t('myJobs.answersTitle')}
      onBack={() => navigation.goBack()}
      trailing={editButton}
    />
  );
  const localForm = entry.work && getLocalForm(entry.work);
  if (!localForm) return <ServerAnswers header={header} entry={entry} />;
  return <Answers header={header} entry={entry} form={localForm} />;
}
