import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

export const APP_CHECK_TOKEN_TTL_MS = millisecondsInDay;
const MAX_PROOF_LENGTH = 20_000;

/** The Base64 of a SHA-256 digest. */
const keyIdSchema = z.base64().length(44);

const proofSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('app-attest-key'),
    keyId: keyIdSchema,
    attestation: z.base64().max(MAX_PROOF_LENGTH),
  }),
  z.object({
    kind: z.literal('app-attest-assertion'),
    keyId: keyIdSchema,
    assertion: z.base64().max(MAX_PROOF_LENGTH),
  }),
  z.object({
    kind: z.literal('play-integrity'),
    integrityToken: z.string().min(1).max(MAX_PROOF_LENGTH),
  }),
]);

/** The platform's evidence that the genuine app, on a genuine device, received a challenge. */
export type Proof = z.infer<typeof proofSchema>;

// These two are plain HTTP endpoints. A callable waits for an App Check token, so one that is
// called to obtain that token deadlocks.

export const issueChallengeContract = {
  name: 'issueChallenge',
  input: z.object({}),
  output: z.object({ challenge: z.string() }),
};

export const exchangeProofContract = {
  name: 'exchangeProof',
  input: z.object({ challenge: z.hex().length(64), proof: proofSchema }),
  output: z.object({ token: z.string(), ttlMillis: z.number() }),
};
export type IssuedToken = z.infer<typeof exchangeProofContract.output>;
