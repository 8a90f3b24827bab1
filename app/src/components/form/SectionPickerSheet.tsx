import type { FormProgress, FormSections } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps, Column, Sheet } from '../ui';
import { SectionPickerRow } from './SectionPickerRow';

interface SectionPickerSheetProps {
  template: FormSections;
  progress: FormProgress;
  sectionIndex: number;
  flaggedQuestionIds: string[];
  /** Offered once the form is complete, so that a correction need not page to the last section. */
  finishAction: ButtonProps;
  onSelect: (sectionIndex: number) => void;
  onClose: () => void;
}

export function SectionPickerSheet({
  template,
  progress,
  sectionIndex,
  flaggedQuestionIds,
  finishAction,
  onSelect,
  onClose,
}: SectionPickerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('form.section.pickerTitle')}
      footer={progress.issueCount === 0 && <Button {...finishAction} />}
      onClose={onClose}
    >
      <Column role="radiogroup">
        {template.sections.map(({ title, questions }, index) => {
          const sectionProgress = progress.sections[index];
          return (
            sectionProgress && (
              <SectionPickerRow
                key={index}
                sectionNumber={index + 1}
                title={title}
                progress={sectionProgress}
                isFlagged={questions.some(({ id }) => flaggedQuestionIds.includes(id))}
                isSelected={index === sectionIndex}
                onPress={() => onSelect(index)}
              />
            )
          );
        })}
      </Column>
    </Sheet>
  );
}
