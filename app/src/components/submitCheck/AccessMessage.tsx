import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AccessFailure } from '../../services/location/findAccessFailure';
import { InfoRow, ListCard, StateMessage } from '../ui';

const FAILURE_ICONS = {
  services_off: LocateOff,
  permission_denied: MapPinOff,
  approximate_permission: LocateFixed,
};

/** Says which system setting prevents the check, and why the position is needed. */
export function AccessMessage({ failure }: { failure: AccessFailure }) {
  const { t } = useTranslation();
  const title = t(`submitCheck.states.${failure}.title`);
  useAnnouncement(title);
  return (
    <>
      <StateMessage
        icon={FAILURE_ICONS[failure]}
        tone="warning"
        title={title}
        message={t(`submitCheck.states.${failure}.message`)}
      />
      <ListCard>
        <InfoRow
          icon={ShieldCheck}
          title={t('submitCheck.noTracking')}
          subtitle={t('submitCheck.privacyNote')}
        />
      </ListCard>
    </>
  );
}
