import { useMemo } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useLanguage } from './useLanguage';

export function useFormatters(): Formatters {
  const { clock } = useServices();
  const language = useLanguage();
  return useMemo(() => createFormatters(language, clock), [language, clock]);
}
