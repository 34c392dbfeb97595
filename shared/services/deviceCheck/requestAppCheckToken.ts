import type { z } from 'zod';
import type { Contract } from '@/domain/api/contract';
import { ApiError, errorDetailsSchema } from '@/domain/api/errors';
import {
  exchangeProofContract,
  issueChallengeContract,
  type IssuedToken,
  type Proof,
} from '@/domain/auth/attestation';

const REQUEST_TIMEOUT_MS = 20_000;

/** Fetches a challenge, and exchanges the platform's proof for it for an App Check token. */
export async function requestAppCheckToken(
  functionsUrl: string,
  createProof: (challenge: string) => Promise<Proof>,
): Promise<IssuedToken> {
  const { challenge } = await callEndpoint(functionsUrl, issueChallengeContract, {});
  const proof = await createProof(challenge);
  return callEndpoint(functionsUrl, exchangeProofContract, { challenge, proof });
}

async function callEndpoint<Input extends z.ZodType, Output extends z.ZodType>(
  functionsUrl: string,
  { name, output }: Contract<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  const { status, body } = await postJson(`${functionsUrl}/${name}`, input);
  if (status === 200) return output.parse(body);
  const details = errorDetailsSchema.safeParse(body).data;
  throw new ApiError(
    details?.code ?? 'internal',
    `${name} responded with status (${status})`,
    details?.values,
  );
}

async function postJson(url: string, input: unknown): Promise<{ status: number; body: unknown }> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(input),
      signal: controller.signal,
    });
    return { status: response.status, body: await response.json() };
  } catch (error) {
    throw new ApiError('unreachable', `POST to url (${url}) failed: ${String(error)}`);
  } finally {
    clearTimeout(timeout);
  }
}
