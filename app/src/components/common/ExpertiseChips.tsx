import { EXPERTISE_TAGS, type ExpertiseTag } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { toggleItem } from '../../services/toggleItem';
import { Chip, Row } from '../ui';

interface ExpertiseChipsProps {
  value: ExpertiseTag[];
  onChange: (tags: ExpertiseTag[]) => void;
}

export function ExpertiseChips({ value, onChange }: ExpertiseChipsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {EXPERTISE_TAGS.map((tag) => (
        <Chip
          key={tag}
          role="checkbox"
          label={t(`catalogue.expertise.${tag}`)}
          isSelected={value.includes(tag)}
          onPress={() => onChange(toggleItem(value, tag))}
        />
      ))}
    </Row>
  );
}
