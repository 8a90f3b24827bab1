import { SECOND_MS, SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@orada/domain';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRequestCode } from '../../hooks/useSignIn';
import type { CodeRequest } from '../../services/session/SignInFlow';
import { Button, showToast, Text } from '../ui';

interface ResendCodeButtonProps {
  codeRequest: CodeRequest;
  onResent: () => void;
}

export function ResendCodeButton({ codeRequest, onResent }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const remainingMs = codeRequest.requestedAt + SIGN_IN_CODE_RESEND_INTERVAL_MS - useNow(SECOND_MS);

  if (remainingMs > 0) {
    return (
      <Text color="textMuted">{t('signIn.resendIn', { time: formatDuration(remainingMs) })}</Text>
    );
  }
  return (
    <Button
      variant="link"
      label={t('signIn.resend')}
      isLoading={requestCode.isPending}
      onPress={() =>
        requestCode.mutate(codeRequest.email, {
          onSuccess: () => {
            showToast({ message: t('signIn.resent') });
            onResent();
          },
          onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
        })
      }
    />
  );
}
