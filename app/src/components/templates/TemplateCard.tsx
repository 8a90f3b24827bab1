import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatFormSize } from '../../i18n/formSummaryTexts';
import { formatItemName } from '../../i18n/templateTexts';
import type { TemplateItem } from '../../services/templates/listTemplateItems';
import { Card, Column, Divider, Icon, IconTile, Row, Text } from '../ui';
import { TemplateBadges } from './TemplateBadges';

export function TemplateCard({ item, onPress }: { item: TemplateItem; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isLargeText = useIsLargeText();
  const { form, latestVersion, hasEdits, updatedAt } = item;
  return (
    <Card testID="template-card" onPress={onPress}>
      <Row gap="md">
        {!isLargeText && (
          <IconTile icon={ClipboardList} tone={latestVersion === 0 ? 'neutral' : 'primary'} />
        )}
        <Column fill>
          <Text variant="cardTitle">{formatItemName(t, 'form', form.name)}</Text>
          <Text variant="caption" color="textMuted">
            {formatFormSize(t, form)}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </Row>
      <Divider />
      <Row wrap>
        <TemplateBadges version={latestVersion} hasEdits={hasEdits} />
        <Text variant="caption" color="textMuted" style={styles.date}>
          {formatDay(updatedAt)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  date: { marginLeft: 'auto' },
});
