import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { UnsentWork } from '../../types/fieldwork';
import { Column, IconTile, Row, Text } from '../ui';

const COUNTERS = [
  { name: 'queuedFormCount', icon: Clock },
  { name: 'photoCount', icon: Images },
  { name: 'draftCount', icon: Pencil },
] as const;

export function UnsentWorkList({ unsentWork }: { unsentWork: UnsentWork }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {COUNTERS.filter(({ name }) => unsentWork[name] > 0).map(({ name, icon }) => (
        <Row key={name} gap="md">
          <IconTile icon={icon} tone="warning" />
          <Text weight="bold" fill>
            {t(`profile.unsentWork.${name}`, { count: unsentWork[name] })}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
