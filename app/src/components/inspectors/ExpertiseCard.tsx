import type { Inspector } from '@orada/domain';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Row, Text } from '../ui';

export function ExpertiseCard({ inspector: { types, expertise } }: { inspector: Inspector }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text weight="bold">
        {types.map((type) => t(`catalogue.inspectorType.${type}`)).join(' · ')}
      </Text>
      {expertise.length === 0 ? (
        <Text variant="caption" color="textMuted">
          {t('inspectors.detail.noExpertise')}
        </Text>
      ) : (
        <Row wrap>
          {expertise.map((tag) => (
            <Badge key={tag} icon={Tag} tone="primary" label={t(`catalogue.expertise.${tag}`)} />
          ))}
        </Row>
      )}
    </Card>
  );
}
