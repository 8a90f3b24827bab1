import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@orada/domain';
import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import {
  Banner,
  Button,
  CodeField,
  PageIntro,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import { useServices } from '../../contexts/ServicesContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useCodeRequest, useVerifyCode } from '../../hooks/useSignIn';
import { toApiError } from '../../services/api/ApiError';
import type { CodeRequest } from '../../services/session/SignInFlow';
import type { ScreenProps } from '../../types/navigation';

interface CodeFormProps {
  codeRequest: CodeRequest;
  onChangeEmail: () => void;
}

function CodeForm({ codeRequest, onChangeEmail }: CodeFormProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const verifyCode = useVerifyCode(codeRequest);
  const [code, setCode] = useState('');
  const canRetry = verifyCode.isError && toApiError(verifyCode.error).isRetryable;
  const isRefused = verifyCode.isError && !canRetry;
  // After a restart this is the first screen, where the button would close the app.
  useAndroidBackButton(onChangeEmail);

  function submitCode(completeCode: string) {
    verifyCode.mutate(completeCode, {
      onError: (error) => {
        if (!toApiError(error).isRetryable) setCode('');
      },
    });
  }

  function changeCode(text: string) {
    if (verifyCode.isPending) return;
    const nextCode = normalizeSignInCode(text);
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
    else verifyCode.reset();
  }

  return (
    <Screen
      header={<ScreenHeader onBack={onChangeEmail} />}
      footer={
        <Button
          label={t(canRetry ? 'common.retry' : 'signIn.submit')}
          isLoading={verifyCode.isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <PageIntro
        title={t('signIn.codeTitle')}
        message={
          <Trans
            i18nKey="signIn.codeMessage"
            values={{ email: codeRequest.email }}
            components={{ bold: <Text weight="bold" /> }}
          />
        }
      />
      <CodeField
        label={t('signIn.codeLabel')}
        digitCount={SIGN_IN_CODE_LENGTH}
        value={code}
        onChangeText={changeCode}
        error={isRefused ? getErrorMessage(verifyCode.error) : undefined}
      />
      {canRetry && <Banner tone="danger" message={getErrorMessage(verifyCode.error)} />}
      <Row wrap justify="space-between">
        <ResendCodeButton codeRequest={codeRequest} onResent={verifyCode.reset} />
        <Button variant="link" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </Row>
      <Text variant="caption" color="textMuted">
        {t('signIn.spamHint')}
      </Text>
    </Screen>
  );
}

export function CodeScreen({ navigation }: ScreenProps<'Code'>) {
  const { signInFlow } = useServices();
  const codeRequest = useCodeRequest();
  if (!codeRequest) return null;
  return (
    <CodeForm
      codeRequest={codeRequest}
      onChangeEmail={() => {
        navigation.popTo('Email', { email: codeRequest.email });
        void signInFlow.discardRequest();
      }}
    />
  );
}
