import { signInWithCustomToken } from 'firebase/auth';
import type { z } from 'zod';
import {
  requestLinkCodeContract,
  requestSignInCodeContract,
  verifyLinkCodeContract,
  verifySignInCodeContract,
  type CodeAttempt,
  type CodeRequest,
} from '@/domain/auth/emailCode';
import { callFunction } from '@/shared/firebase/callFunction';
import { useServices } from '@/shared/services/appServices';

interface EmailCodeRequests {
  requestSignInCode: (request: CodeRequest) => Promise<null>;
  verifySignInCode: (
    attempt: CodeAttempt,
  ) => Promise<z.output<typeof verifySignInCodeContract.output>>;
  requestLinkCode: (request: CodeRequest) => Promise<null>;
  verifyLinkCode: (attempt: CodeAttempt) => Promise<z.output<typeof verifyLinkCodeContract.output>>;
  signIn: (customToken: string) => Promise<unknown>;
}

export function useEmailCodeRequests(): EmailCodeRequests {
  const { firebase } = useServices();
  return {
    requestSignInCode: (request) => callFunction(firebase, requestSignInCodeContract, request),
    verifySignInCode: (attempt) => callFunction(firebase, verifySignInCodeContract, attempt),
    requestLinkCode: (request) => callFunction(firebase, requestLinkCodeContract, request),
    verifyLinkCode: (attempt) => callFunction(firebase, verifyLinkCodeContract, attempt),
    signIn: (customToken) => signInWithCustomToken(firebase.auth, customToken),
  };
}
