import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ComponentProps } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useSendAction } from '../../components/myJobs/useSendAction';
import { AgencyContactCard } from '../../components/profile/AgencyContactCard';
import { DeliverySteps } from '../../components/submitCheck/DeliverySteps';
import {
  ActionRow,
  InfoRow,
  ListCard,
  Screen,
  ScreenHeader,
  StateMessage,
  Text,
} from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useWork } from '../../hooks/useFieldwork';
import { useFormatters } from '../../hooks/useFormatters';
import { useJobRedirect } from '../../hooks/useJobRedirect';
import { formatRefusal, formatRefusalTitle } from '../../i18n/deliveryTexts';
import type { ActiveDelivery, Refusal } from '../../types/fieldwork';
import type { ScreenProps } from '../../types/navigation';

function Outcome(props: ComponentProps<typeof StateMessage>) {
  useAnnouncement(props.title);
  return (
    <Animated.View key={props.title} entering={FadeInDown}>
      <StateMessage isInline {...props} />
    </Animated.View>
  );
}

function ActiveOutcome({ delivery }: { delivery: ActiveDelivery }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isSignedOut = useConnectionStatus() === 'signed_out';
  if (delivery.status === 'sent') {
    return (
      <Outcome
        icon={Check}
        tone="success"
        title={t('submitCheck.confirmation.sentTitle')}
        message={t('submitCheck.confirmation.sentMessage')}
      />
    );
  }
  return (
    <Outcome
      icon={CloudUpload}
      title={t('submitCheck.confirmation.queuedTitle')}
      message={
        <Trans
          i18nKey={`submitCheck.confirmation.${isSignedOut ? 'signInMessage' : 'queuedMessage'}`}
          values={{ deadline: formatDateTime(delivery.expiresAt, 'inline') }}
          components={{ bold: <Text weight="bold" /> }}
        />
      }
    />
  );
}

function RefusedOutcome({ refusal }: { refusal: Refusal }) {
  const { t } = useTranslation();
  return (
    <>
      <Outcome
        icon={CircleAlert}
        tone="danger"
        title={formatRefusalTitle(t, refusal)}
        message={formatRefusal(t, refusal)}
      />
      <ListCard>
        <InfoRow
          icon={ShieldCheck}
          tone="success"
          title={t('submitCheck.confirmation.workKept')}
          subtitle={t('submitCheck.confirmation.workKeptDetail')}
        />
      </ListCard>
    </>
  );
}

export function SubmitConfirmationScreen({ navigation, route }: ScreenProps<'SubmitConfirmation'>) {
  const { assignmentId } = route.params;
  const { t } = useTranslation();
  const work = useWork(assignmentId);
  const sendAction = useSendAction(work);
  // A review or a cancellation ends the delivery, and Job detail explains both.
  const delivery = work?.assignment.status === 'cancelled' ? null : work?.delivery;
  useJobRedirect(delivery ? null : 'JobDetail', assignmentId);
  if (!work || !delivery) return null;

  const showMyJobs = () => navigation.popTo('InspectorTabs', { screen: 'MyJobs' });
  const openForm = () => navigation.replace('FormFill', { assignmentId });
  const primaryAction = work.isEditable
    ? { label: t('myJobs.actions.openForm'), onPress: openForm }
    : { label: t('submitCheck.backToJobs'), onPress: showMyJobs };

  return (
    <Screen
      header={<ScreenHeader onClose={showMyJobs} />}
      footer={<ActionRow secondary={sendAction} primary={primaryAction} />}
    >
      {delivery.status === 'refused' ? (
        <>
          <RefusedOutcome refusal={delivery.refusal} />
          <AgencyContactCard subject={work.assignment.job.title} />
        </>
      ) : (
        <>
          <ActiveOutcome delivery={delivery} />
          <DeliverySteps work={work} delivery={delivery} />
        </>
      )}
    </Screen>
  );
}
