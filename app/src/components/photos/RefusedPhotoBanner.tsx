import { useTranslation } from 'react-i18next';

import { formatRefusal } from '../../i18n/deliveryTexts';
import type { Refusal } from '../../types/fieldwork';
import { Banner } from '../ui';

interface RefusedPhotoBannerProps {
  photoNumber: number;
  refusal: Refusal;
  onRetry: () => void;
  onDelete: () => void;
}

export function RefusedPhotoBanner({
  photoNumber,
  refusal,
  onRetry,
  onDelete,
}: RefusedPhotoBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      title={t('photos.refusedTitle', { number: photoNumber })}
      message={formatRefusal(t, refusal)}
      actions={[
        { label: t('common.retry'), onPress: onRetry },
        { label: t('common.delete'), onPress: onDelete },
      ]}
    />
  );
}
