import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hash from 'lucide-react-native/icons/hash';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Star from 'lucide-react-native/icons/star';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';

import type { AnswerType } from '../../services/templates/questionFields';

export const ANSWER_TYPE_ICONS: Record<AnswerType, LucideIcon> = {
  yes_no: ToggleLeft,
  yes_no_na: CircleSlash,
  single_choice: CircleDot,
  multi_choice: ListChecks,
  number: Hash,
  text: TextAlignStart,
  rating: Star,
  photo: Camera,
};
