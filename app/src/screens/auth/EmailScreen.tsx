import { emailSchema, parseEmail } from '@orada/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  FormTextField,
  PageIntro,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useServices } from '../../contexts/ServicesContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequestCode } from '../../hooks/useSignIn';
import { toApiError } from '../../services/api/ApiError';
import type { ScreenProps } from '../../types/navigation';

export function EmailScreen({ navigation, route }: ScreenProps<'Email'>) {
  const { t } = useTranslation();
  const { session } = useServices();
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const canRetry = requestCode.isError && toApiError(requestCode.error).isRetryable;
  const { control, handleSubmit } = useForm({
    defaultValues: { email: route.params?.email ?? '' },
  });

  const submitEmail = handleSubmit(({ email }) =>
    requestCode.mutate(emailSchema.parse(email), { onSuccess: () => navigation.navigate('Code') }),
  );

  function validateEmail(text: string) {
    const result = parseEmail(text);
    return result.ok || t(`signIn.emailErrors.${result.reason}`);
  }

  function goBack() {
    if (session.store.getState().isReauthenticating) session.setReauthenticating(false);
    else navigation.popTo('Welcome');
  }

  // After a lost auth session this is the first screen, where the button would close the app.
  useAndroidBackButton(goBack);

  return (
    <Screen
      header={<ScreenHeader onBack={goBack} />}
      footer={
        <Button
          label={t(canRetry ? 'common.retry' : 'signIn.sendCode')}
          isLoading={requestCode.isPending}
          onPress={() => void submitEmail()}
        />
      }
    >
      <PageIntro title={t('signIn.emailTitle')} message={t('signIn.emailMessage')} />
      <FormTextField
        control={control}
        name="email"
        rules={{ validate: validateEmail }}
        label={t('signIn.emailLabel')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => void submitEmail()}
      />
      {requestCode.isError && <Banner tone="danger" message={getErrorMessage(requestCode.error)} />}
    </Screen>
  );
}
