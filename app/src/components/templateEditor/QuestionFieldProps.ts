import type { Editor } from '../../hooks/useTemplateEditor';
import type { DraftQuestion } from '../../services/templates/draftContent';

export interface QuestionFieldProps {
  editor: Editor;
  question: DraftQuestion;
  onEdit: (edit: (question: DraftQuestion) => DraftQuestion) => void;
}
