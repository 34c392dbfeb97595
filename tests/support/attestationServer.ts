import { once } from 'node:events';
import { auth } from '@googleapis/playintegrity';
import express from 'express';
import { createAttestationGateway } from '@/functions/src/attestation/attestationGateway';
import { exchangeProof } from '@/functions/src/attestation/exchangeProof';
import { issueChallenge } from '@/functions/src/attestation/issueChallenge';
import { server } from './server';

/**
 * Serves both attestation endpoints on loopback, beside a stand-in for Google's decoder, whose
 * integrity tokens are the JSON of `{ status, verdict }`.
 */
export async function startAttestationServer(packageName) {
  const application = express().use(express.json());
  const listener = application.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  // The client's default fetch comes from an import() of an ES module, which Jest cannot run.
  const oauthClient = new auth.OAuth2({ transporterOptions: { fetchImplementation: fetch } });
  oauthClient.setCredentials({ access_token: 'test' });
  const services = {
    ...server,
    attestationGateway: {
      ...createAttestationGateway(server.auth.app, { auth: oauthClient, rootUrl: url }),
      createAppCheckToken: async (ttlMillis) => ({ token: 'issued', ttlMillis }),
    },
  };

  for (const { name, createFunction } of [issueChallenge, exchangeProof]) {
    application.all(`/${name}`, createFunction(services));
  }
  application.post(`/v1/${packageName}\\:decodeIntegrityToken`, ({ body }, response) => {
    const { status, verdict } = JSON.parse(body.integrityToken);
    response.status(status).json({ tokenPayloadExternal: verdict });
  });
  return { url, stopServer: () => listener.close() };
}
