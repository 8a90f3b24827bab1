import { type Language, LANGUAGES } from '@orada/domain';
import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import { i18n } from '../i18n';
import { reportUnexpectedError } from '../services/reportUnexpectedError';
import { useConnectionStatus } from './useConnection';

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the language that the app is shown in. */
export function useLanguage(): Language {
  const { language } = useTranslation().i18n;
  return isLanguage(language) ? language : 'en';
}

/** Shows the app in the chosen language, or else in the first supported one of the device. */
export function useLanguageSelection(): void {
  const { language: chosenLanguage } = useStore(useServices().languagePreference.store);
  const deviceLanguage = useLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage);
  const language = chosenLanguage ?? deviceLanguage ?? 'en';
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}

/**
 * Saves the app's language to the user document, for e-mails and notifications. It does not react
 * to changes of that document, or two phones in different languages would overwrite it in a loop.
 */
export function useLanguageSync(): void {
  const { crashReporter } = useServices();
  const { account } = useUserServices();
  const language = useLanguage();
  const hasUser = useStore(account.store, (state) => Boolean(state.user));
  const canSave = useConnectionStatus() === 'online' && hasUser;
  useEffect(() => {
    if (!canSave || account.store.getState().user?.language === language) return;
    account
      .updatePreferences({ language })
      .catch((error) => reportUnexpectedError(crashReporter, error));
  }, [account, canSave, crashReporter, language]);
}
