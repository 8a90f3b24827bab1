import type { OpenDraft } from '../../../store/openDraft';
import { FreeTextInput } from './FreeTextInput';
import { MultiChoiceInput } from './MultiChoiceInput';
import { NumberInput } from './NumberInput';
import { PhotoInput } from './PhotoInput';
import type { QuestionInputProps } from './QuestionInputProps';
import { RatingInput } from './RatingInput';
import { SingleChoiceInput } from './SingleChoiceInput';
import { YesNoInput } from './YesNoInput';

export function QuestionInput({ draft, ...props }: QuestionInputProps & { draft: OpenDraft }) {
  switch (props.question.type) {
    case 'yes_no':
      return <YesNoInput {...props} />;
    case 'single_choice':
      return <SingleChoiceInput {...props} />;
    case 'multi_choice':
      return <MultiChoiceInput {...props} />;
    case 'number':
      return <NumberInput {...props} />;
    case 'text':
      return <FreeTextInput {...props} />;
    case 'rating':
      return <RatingInput {...props} />;
    case 'photo':
      return <PhotoInput draft={draft} {...props} />;
  }
}
