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
import { confirmOutcome, confirmOutcomeBriefly } from '@/shared/outcomes/confirmOutcome';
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
    requestSignInCode: (request) =>
      confirmOutcomeBriefly(() => callFunction(firebase, requestSignInCodeContract, request)),
    verifySignInCode: (attempt) =>
      confirmOutcomeBriefly(() => callFunction(firebase, verifySignInCodeContract, attempt)),
    requestLinkCode: (request) =>
      confirmOutcomeBriefly(() => callFunction(firebase, requestLinkCodeContract, request)),
    // A link ends the session, so its check continues until the new one has arrived.
    verifyLinkCode: (attempt) =>
      confirmOutcome(() => callFunction(firebase, verifyLinkCodeContract, attempt)),
    signIn: (customToken) =>
      confirmOutcomeBriefly(() => signInWithCustomToken(firebase.auth, customToken)),
  };
}
