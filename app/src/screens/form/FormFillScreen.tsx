import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { FormEditor } from '../../components/form/FormEditor';
import { FormFallback } from '../../components/form/FormFallback';
import { FormNotices } from '../../components/form/FormNotices';
import { LockedForm } from '../../components/form/LockedForm';
import { SaveErrorBanner, SaveIndicator } from '../../components/form/SaveIndicator';
import { Screen, ScreenHeader } from '../../components/ui';
import { useFieldworkState } from '../../hooks/useFieldwork';
import { useJobRedirect } from '../../hooks/useJobRedirect';
import { useStoredDraft } from '../../hooks/useOpenDraft';
import type { ScreenProps } from '../../types/navigation';

export function FormFillScreen({ navigation, route }: ScreenProps<'FormFill'>) {
  const { assignmentId, questionId } = route.params;
  const { t } = useTranslation();
  const draft = useStoredDraft(assignmentId);
  // The selection leaves out the answers, so that a keystroke does not render the screen.
  const { assignment, template, formStatus, isEditable } = useFieldworkState(
    useShallow((state) => {
      const { assignment, template, formStatus, isEditable } = state.workById[assignmentId] ?? {};
      return { assignment, template, formStatus, isEditable };
    }),
  );
  // The job was approved, or cancelled before the first answer. Job detail says which.
  useJobRedirect(assignment ? null : 'JobDetail', assignmentId);

  function setQuestionId(nextQuestionId: string | undefined) {
    navigation.setParams({ questionId: nextQuestionId });
  }

  const header = (
    <ScreenHeader
      title={assignment?.job.title}
      onClose={navigation.goBack}
      trailing={isEditable && <SaveIndicator assignmentId={assignmentId} />}
    />
  );
  if (!assignment || !template || formStatus !== 'ready') {
    return (
      <Screen header={header}>
        <FormFallback assignmentId={assignmentId} />
      </Screen>
    );
  }
  if (!isEditable) {
    return <LockedForm assignmentId={assignmentId} template={template} header={header} />;
  }
  return (
    <FormEditor
      key={assignmentId}
      template={template}
      draft={draft}
      target={{ questionId, setQuestionId }}
      header={header}
      alert={<SaveErrorBanner assignmentId={assignmentId} />}
      notices={
        <FormNotices
          assignment={assignment}
          template={template}
          draft={draft}
          onOpenQuestion={setQuestionId}
        />
      }
      flaggedQuestionIds={assignment.flaggedQuestionIds}
      finishLabel={t('form.finish')}
      onFinish={() => navigation.navigate('SubmitCheck', { assignmentId })}
    />
  );
}
