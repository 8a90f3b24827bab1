import { useTranslation } from 'react-i18next';

import { formatRefusal, formatRefusalTitle } from '../../i18n/deliveryTexts';
import type { Refusal } from '../../types/fieldwork';
import { Banner } from '../ui';

/** Says why a form was not accepted, and what to do next. */
export function RefusalNotice({ refusal }: { refusal: Refusal }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      title={formatRefusalTitle(t, refusal)}
      message={formatRefusal(t, refusal)}
    />
  );
}
