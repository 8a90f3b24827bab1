import { LANGUAGES } from '@orada/domain';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useLanguage } from '../../hooks/useLanguage';
import { MenuRow, PickerSheet, showToast } from '../ui';

const LANGUAGE_CHOICES = ['device', ...LANGUAGES] as const;

export function LanguageRow() {
  const { t } = useTranslation();
  const { languagePreference } = useServices();
  const { language: chosenLanguage } = useStore(languagePreference.store);
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectLanguage(choice: (typeof LANGUAGE_CHOICES)[number]) {
    languagePreference
      .setLanguage(choice === 'device' ? null : choice)
      .catch(() => showToast({ tone: 'danger', message: t('errors.unexpected') }));
  }

  return (
    <>
      <MenuRow
        icon={Languages}
        label={t('common.language.label')}
        value={t(`common.language.${language}`)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t('common.language.label')}
          options={LANGUAGE_CHOICES.map((value) => ({
            value,
            label: t(`common.language.${value}`),
          }))}
          value={chosenLanguage ?? 'device'}
          onSelect={selectLanguage}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
