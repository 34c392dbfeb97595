import {
  APP_CHECK_TOKEN_TTL_MS,
  exchangeProofContract,
  type Proof,
} from '@/domain/auth/attestation';
import { defineJsonEndpoint } from '../runtime/jsonEndpoint';
import type { ServerServices } from '../runtime/services';
import { registerAttestedKey, verifyKeyAssertion } from './appAttest';
import { consumeChallenge } from './challenges';
import { verifyIntegrityToken } from './playIntegrity';

export const exchangeProof = defineJsonEndpoint({
  contract: exchangeProofContract,
  async handle({ services, input: { challenge, proof } }) {
    await consumeChallenge(services, challenge);
    await verifyProof(services, challenge, proof);
    return services.attestationGateway.createAppCheckToken(APP_CHECK_TOKEN_TTL_MS);
  },
});

function verifyProof(services: ServerServices, challenge: string, proof: Proof): Promise<void> {
  switch (proof.kind) {
    case 'app-attest-key':
      return registerAttestedKey(services, challenge, proof);
    case 'app-attest-assertion':
      return verifyKeyAssertion(services, challenge, proof);
    case 'play-integrity':
      return verifyIntegrityToken(services, challenge, proof.integrityToken);
  }
}
