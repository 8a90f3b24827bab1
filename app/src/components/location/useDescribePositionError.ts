import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { PositionError } from '../../services/location/readPosition';

/** Returns a function that gives the text for an error, and the action that resolves it, if any. */
export function useDescribePositionError() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const settingsAction = { label: t('common.openSettings'), onPress: useOpenSettings() };

  return (error: Error): { message: string; action?: typeof settingsAction } => {
    if (!(error instanceof PositionError)) return { message: getErrorMessage(error) };
    return {
      message: t(`submitCheck.positionFailures.${error.reason}`),
      action: error.reason === 'permission_denied' ? settingsAction : undefined,
    };
  };
}
