import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { ChoiceRow, ChoiceTile, Column, Row } from '../../ui';
import type { QuestionInputProps } from './QuestionInputProps';

/** Options such as Yes, No and N/A fit one row, which halves the length of a long checklist. */
const MAX_TILE_COUNT = 3;
const MAX_TILE_LABEL_LENGTH = 5;

export function SingleChoiceInput({ question, value, onChange }: QuestionInputProps) {
  const isLargeText = useIsLargeText();
  const choices = (question.options ?? []).map((option) => ({
    label: option,
    isSelected: value === option,
    onPress: () => onChange(option),
  }));
  const fitsOneRow =
    !isLargeText &&
    choices.length <= MAX_TILE_COUNT &&
    choices.every(({ label }) => label.length <= MAX_TILE_LABEL_LENGTH);

  if (fitsOneRow) {
    return (
      <Row role="radiogroup" align="stretch">
        {choices.map((choice) => (
          <ChoiceTile key={choice.label} hasCheckMark {...choice} />
        ))}
      </Row>
    );
  }
  return (
    <Column role="radiogroup" gap="sm">
      {choices.map((choice) => (
        <ChoiceRow key={choice.label} role="radio" {...choice} />
      ))}
    </Column>
  );
}
