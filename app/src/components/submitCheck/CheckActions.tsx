import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { useOpenSettings } from '../../hooks/useOpenSettings';
import type { SubmitCheckStatus } from '../../services/location/evaluateSubmitCheck';
import { ActionRow } from '../ui';

interface CheckActionsProps {
  status: SubmitCheckStatus;
  isSubmitting: boolean;
  onSubmit: () => void;
  onRetry: () => void;
  onBackToForm: () => void;
}

export function CheckActions({
  status,
  isSubmitting,
  onSubmit,
  onRetry,
  onBackToForm,
}: CheckActionsProps) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const submit = { label: t('submitCheck.submit'), onPress: onSubmit };
  const disabledSubmit = { ...submit, icon: Lock, isDisabled: true };
  const retry = { label: t('common.retry'), onPress: onRetry };

  switch (status) {
    case 'passed':
      return <ActionRow primary={{ ...submit, icon: Send, isLoading: isSubmitting }} />;
    case 'preparing_photos':
      return <ActionRow primary={disabledSubmit} />;
    case 'permission_denied':
    case 'approximate_permission':
      return (
        <ActionRow
          secondary={retry}
          primary={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      );
    case 'incomplete_form':
      return (
        <ActionRow
          secondary={{ label: t('submitCheck.backToForm'), onPress: onBackToForm }}
          primary={disabledSubmit}
        />
      );
    default:
      return <ActionRow secondary={{ ...retry, icon: RefreshCw }} primary={disabledSubmit} />;
  }
}
