import { LIMITS } from '@orada/domain';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import type { CaptureFailure } from '../../types/fieldwork';
import { Banner } from '../ui';

interface CaptureFailureBannerProps {
  failure: CaptureFailure;
  onOpenLibrary: () => void;
}

export function CaptureFailureBanner({ failure, onOpenLibrary }: CaptureFailureBannerProps) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const message = t(`photos.captureFailure.${failure}`, { limit: LIMITS.submissionPhotoCount });
  useAnnouncement(message);
  if (failure !== 'camera_denied') return <Banner tone="warning" message={message} />;
  return (
    <Banner
      tone="warning"
      icon={CameraOff}
      message={message}
      actions={[
        { label: t('photos.useLibrary'), onPress: onOpenLibrary },
        { label: t('common.openSettings'), onPress: openSettings },
      ]}
    />
  );
}
