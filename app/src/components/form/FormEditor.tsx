import { type FormSections, listQuestions } from '@orada/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAnswerForm } from '../../hooks/useAnswerForm';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { type QuestionTarget, useSectionNavigation } from '../../hooks/useSectionNavigation';
import type { OpenDraft } from '../../store/openDraft';
import { type ButtonProps, Screen } from '../ui';
import { FormFooter } from './FormFooter';
import { MissingAnswersSheet } from './MissingAnswersSheet';
import { QuestionList } from './QuestionList';
import { SectionBar } from './SectionBar';
import { SectionPickerSheet } from './SectionPickerSheet';

/** A longer section title does not fit the Next button. */
const MAX_BUTTON_TITLE_LENGTH = 18;

interface FormEditorProps {
  template: FormSections;
  draft: OpenDraft;
  target: QuestionTarget;
  /** Pinned above the section title. */
  header: ReactNode;
  /** Pinned above the buttons. */
  alert?: ReactNode;
  /** Scroll with the questions of every section. */
  notices: ReactNode;
  flaggedQuestionIds?: string[];
  finishLabel: string;
  /** Called only while every answer is valid. */
  onFinish: () => void;
}

/** A form with one section a page. It fills the screen. */
export function FormEditor({
  template,
  draft,
  target,
  header,
  alert,
  notices,
  flaggedQuestionIds = [],
  finishLabel,
  onFinish,
}: FormEditorProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const form = useAnswerForm(template, draft);
  const { sectionIndex, previousSection, nextSection, openSection } = useSectionNavigation(
    template,
    draft,
    form.progress,
    target,
  );
  const [openSheet, setOpenSheet] = useState<'sections' | 'missing' | null>(null);
  const [validatedSectionIndexes, setValidatedSectionIndexes] = useState<number[]>([]);
  const [isFormValidated, setIsFormValidated] = useState(false);

  const section = template.sections[sectionIndex];
  const questions = section?.questions.filter(({ id }) => form.visibleQuestionIds.has(id)) ?? [];
  const issueCount = form.progress.sections[sectionIndex]?.issueCount ?? 0;
  const areErrorsShown = isFormValidated || validatedSectionIndexes.includes(sectionIndex);

  async function showSectionErrors() {
    setValidatedSectionIndexes([...validatedSectionIndexes, sectionIndex]);
    // The errors lengthen the list, so an earlier scroll would stop short of the last question's.
    const [firstInvalidId] = await form.validateQuestions(questions);
    target.setQuestionId(firstInvalidId);
  }

  async function finishForm() {
    Keyboard.dismiss();
    const isValid = (await form.validateQuestions(listQuestions(template))).length === 0;
    setIsFormValidated(true);
    setOpenSheet(isValid ? null : 'missing');
    if (isValid) onFinish();
  }

  const finishAction = { label: finishLabel, onPress: () => void finishForm() };

  /** Next stops once in an incomplete section, to show its errors. After that it moves on. */
  function getPrimaryAction(): ButtonProps {
    if (!nextSection || (isFormValidated && form.progress.issueCount === 0)) return finishAction;
    const openNextSection = () => openSection(nextSection.index);
    if (issueCount > 0 && areErrorsShown) {
      return { label: t('form.skip'), onPress: openNextSection };
    }
    const fullLabel = t('common.nextStep', { step: nextSection.title });
    const fitsButton = !isLargeText && nextSection.title.length <= MAX_BUTTON_TITLE_LENGTH;
    return {
      label: fitsButton ? fullLabel : t('common.next'),
      accessibilityLabel: fullLabel,
      onPress: issueCount > 0 ? () => void showSectionErrors() : openNextSection,
    };
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          {header}
          <SectionBar
            title={section?.title ?? ''}
            sectionIndex={sectionIndex}
            progress={form.progress}
            onPress={() => setOpenSheet('sections')}
          />
        </>
      }
      footer={
        <>
          {alert}
          <FormFooter
            primary={getPrimaryAction()}
            onBack={previousSection && (() => openSection(previousSection.index))}
            issueCount={areErrorsShown ? issueCount : 0}
            onShowIssue={() => void showSectionErrors()}
          />
        </>
      }
    >
      <QuestionList
        key={sectionIndex}
        questions={questions}
        control={form.control}
        draft={draft}
        flaggedQuestionIds={flaggedQuestionIds}
        notices={notices}
        targetQuestionId={target.questionId}
        onTargetHandled={() => openSection(sectionIndex)}
      />
      {openSheet === 'sections' && (
        <SectionPickerSheet
          template={template}
          progress={form.progress}
          sectionIndex={sectionIndex}
          flaggedQuestionIds={flaggedQuestionIds.filter((id) => form.visibleQuestionIds.has(id))}
          finishAction={finishAction}
          onSelect={(index) => {
            setOpenSheet(null);
            openSection(index);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'missing' && (
        <MissingAnswersSheet
          template={template}
          answers={draft.getState().answers}
          onSelect={target.setQuestionId}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
