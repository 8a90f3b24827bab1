import type { ReviewWarning } from '@orada/domain';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Image from 'lucide-react-native/icons/image';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

/** A warning and the thumbnails that it concerns have the same icon. */
export const WARNING_ICONS: Record<ReviewWarning['type'], LucideIcon> = {
  reused_photo: Copy,
  old_photo: CalendarX,
  library_photo: Image,
  outdated_pin: MapPinOff,
  wrong_clock: ClockAlert,
  late_arrival: Hourglass,
};
