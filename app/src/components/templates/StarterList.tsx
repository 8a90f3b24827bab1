import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftContent } from '../../services/templates/draftContent';
import {
  BLANK_CONTENT,
  createStarterContent,
  STARTER_NAMES,
} from '../../services/templates/starterTemplates';
import { Column, Divider, InfoRow } from '../ui';

const STARTER_ICONS = { storeVisit: Store, fireSafety: Flame, lift: ArrowUpDown };

/** The starter templates and the blank form. */
export function StarterList({ onSelect }: { onSelect: (content: DraftContent) => void }) {
  const { t } = useTranslation();
  return (
    <Column testID="starters">
      {STARTER_NAMES.map((name) => (
        <Fragment key={name}>
          <InfoRow
            icon={STARTER_ICONS[name]}
            title={t(`templates.starters.${name}.name`)}
            subtitle={t(`templates.starters.${name}.hint`)}
            onPress={() => onSelect(createStarterContent(t, name))}
          />
          <Divider />
        </Fragment>
      ))}
      <InfoRow
        icon={Pencil}
        tone="neutral"
        title={t('templates.blank')}
        subtitle={t('templates.blankHint')}
        onPress={() => onSelect(BLANK_CONTENT)}
      />
    </Column>
  );
}
