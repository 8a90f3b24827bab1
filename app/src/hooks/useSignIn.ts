import { QueryClient, useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import type { CodeRequest } from '../services/session/SignInFlow';
import { useLanguage } from './useLanguage';

/** Nobody is signed in yet, so these mutations cannot use a user's query client. */
const signedOutQueryClient = new QueryClient({
  defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } },
});

export function useCodeRequest(): CodeRequest | null {
  return useStore(useServices().signInFlow.store, (state) => state.codeRequest);
}

export function useRequestCode() {
  const { signInFlow } = useServices();
  const language = useLanguage();
  return useMutation(
    { mutationFn: (email: string) => signInFlow.requestCode(email, language) },
    signedOutQueryClient,
  );
}

export function useVerifyCode(codeRequest: CodeRequest) {
  const { signInFlow } = useServices();
  return useMutation(
    { mutationFn: (code: string) => signInFlow.verifyCode(codeRequest, code) },
    signedOutQueryClient,
  );
}
