import { ChoiceRow, Column } from '../../ui';
import type { QuestionInputProps } from './QuestionInputProps';

export function MultiChoiceInput({ question, value, onChange }: QuestionInputProps) {
  const options = question.options ?? [];
  const isSelected = (option: string) => Array.isArray(value) && value.includes(option);

  /** Keeps the order of the template, whatever the order of the taps. */
  function toggleOption(toggledOption: string) {
    onChange(
      options.filter((option) =>
        option === toggledOption ? !isSelected(option) : isSelected(option),
      ),
    );
  }

  return (
    <Column gap="sm">
      {options.map((option) => (
        <ChoiceRow
          key={option}
          role="checkbox"
          label={option}
          isSelected={isSelected(option)}
          onPress={() => toggleOption(option)}
        />
      ))}
    </Column>
  );
}
