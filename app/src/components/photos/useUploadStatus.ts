import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { useConnectionStatus } from '../../hooks/useConnection';
import type { FormPhoto } from '../../types/fieldwork';
import type { PhotoBadge } from './ThumbnailOverlays';

/** In the order of the summary line. */
const UPLOAD_STATUSES = [
  'sent',
  'uploading',
  'waiting',
  'offline',
  'retrying',
  'processing',
  'unsaved',
  'refused',
] as const;
type UploadStatus = (typeof UPLOAD_STATUSES)[number];

const BADGE_STYLES: Record<UploadStatus, Omit<PhotoBadge, 'label'>> = {
  sent: { icon: Check, color: 'success' },
  uploading: { icon: Upload, color: 'primary' },
  waiting: { icon: Clock, color: 'primary' },
  offline: { icon: Clock, color: 'primary' },
  retrying: { icon: RefreshCw, color: 'warning' },
  processing: { color: 'primary' },
  unsaved: { icon: CircleAlert, color: 'danger' },
  refused: { icon: CircleAlert, color: 'danger' },
};

function getUploadStatus(photo: FormPhoto, isOffline: boolean): UploadStatus {
  if (photo.previewUri) return photo.isProcessing ? 'processing' : 'unsaved';
  if (photo.refusal) return 'refused';
  if (photo.uploadState === 'done') return 'sent';
  if (isOffline) return 'offline';
  if (photo.uploadState === 'uploading') return 'uploading';
  return photo.uploadState === 'failed' ? 'retrying' : 'waiting';
}

/** Describes how far the photos of a draft are on their way to the server. */
export function useUploadStatus() {
  const { t } = useTranslation();
  const isOffline = useConnectionStatus() === 'offline';

  function getBadge(photo: FormPhoto): PhotoBadge {
    const status = getUploadStatus(photo, isOffline);
    return { ...BADGE_STYLES[status], label: t(`photos.status.${status}`) };
  }

  /** `2 sent · 1 waiting for a connection`. */
  function formatSummary(photos: FormPhoto[]): string {
    return UPLOAD_STATUSES.flatMap((status) => {
      const count = photos.filter((photo) => getUploadStatus(photo, isOffline) === status).length;
      return count > 0 ? [t(`photos.summary.${status}`, { count })] : [];
    }).join(' · ');
  }

  return { getBadge, formatSummary };
}
