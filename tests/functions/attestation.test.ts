import { attestAndroidDevice } from '@/shared/services/deviceCheck/attestAndroidDevice';
import { startAttestationServer } from '../support/attestationServer';
import { server, setServerTime } from '../support/server';

jest.mock('firebase-functions/logger');

const PACKAGE_NAME = 'jp.ichizen.app';
const ISSUED_TOKEN = { token: 'issued', ttlMillis: 86_400_000 };
const REJECTION = { code: 'device-rejected' };

let attestationServer;

beforeAll(async () => {
  attestationServer = await startAttestationServer(PACKAGE_NAME);
});
beforeEach(() => {
  process.env.ANDROID_PACKAGE_NAME = PACKAGE_NAME;
});
afterAll(() => void attestationServer.stopServer());

function buildIntegrityToken(challenge, { status = 200, requestDetails, ...verdictFields } = {}) {
  const verdict = {
    requestDetails: {
      requestPackageName: PACKAGE_NAME,
      requestHash: challenge,
      timestampMillis: String(server.getNow().getTime()),
      ...requestDetails,
    },
    appIntegrity: { appRecognitionVerdict: 'PLAY_RECOGNIZED' },
    deviceIntegrity: { deviceRecognitionVerdict: ['MEETS_DEVICE_INTEGRITY'] },
    ...verdictFields,
  };
  return JSON.stringify({ status, verdict });
}

describe('exchangeProof', () => {
  async function postJson(name, body) {
    const response = await fetch(`${attestationServer.url}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    return response.json();
  }

  function submitProof(challenge) {
    const proof = { kind: 'play-integrity', integrityToken: buildIntegrityToken(challenge) };
    return postJson('exchangeProof', { challenge, proof });
  }

  test('rejects a replayed challenge', async () => {
    const { challenge } = await postJson('issueChallenge', {});
    expect(await submitProof(challenge)).toEqual(ISSUED_TOKEN);

    expect(await submitProof(challenge)).toMatchObject({ code: 'challenge-invalid' });
  });

  test('rejects a challenge after 5 minutes', async () => {
    setServerTime('2027-03-10T10:00:00Z');
    const { challenge } = await postJson('issueChallenge', {});

    setServerTime('2027-03-10T10:05:00Z');

    expect(await submitProof(challenge)).toMatchObject({ code: 'challenge-invalid' });
  });

  test('rejects a challenge that it did not issue', async () => {
    expect(await submitProof('0'.repeat(64))).toMatchObject({ code: 'challenge-invalid' });
  });

  test('rejects a body without a proof', async () => {
    const { challenge } = await postJson('issueChallenge', {});

    expect(await postJson('exchangeProof', { challenge })).toMatchObject({ code: 'invalid-input' });
  });
});

describe('attestAndroidDevice', () => {
  function attestWithVerdict(overrides, prepareIntegrityTokenProviderAsync = jest.fn()) {
    const integrity = {
      prepareIntegrityTokenProviderAsync,
      requestIntegrityCheckAsync: async (challenge) => buildIntegrityToken(challenge, overrides),
    };
    return attestAndroidDevice({
      integrity,
      functionsUrl: attestationServer.url,
      projectNumber: '1',
    });
  }

  test('obtains a token for the Play version on a certified device', async () => {
    expect(await attestWithVerdict()).toEqual(ISSUED_TOKEN);
  });

  test.each([
    ['another challenge', { requestDetails: { requestHash: 'other' } }],
    ['another package', { requestDetails: { requestPackageName: 'com.example.other' } }],
    ['an old verdict', { requestDetails: { timestampMillis: '1700000000000' } }],
    ['a modified app', { appIntegrity: { appRecognitionVerdict: 'UNRECOGNIZED_VERSION' } }],
    [
      'an uncertified device',
      { deviceIntegrity: { deviceRecognitionVerdict: ['MEETS_BASIC_INTEGRITY'] } },
    ],
    ['a device without a verdict', { deviceIntegrity: {} }],
    ['a token that Google cannot decode', { status: 400 }],
  ])('is rejected for %s', async (_description, overrides) => {
    await expect(attestWithVerdict(overrides)).rejects.toMatchObject(REJECTION);
  });

  test('is rejected on a device without the Play Store', async () => {
    const prepareProvider = jest
      .fn()
      .mockRejectedValue({ code: 'ERR_APP_INTEGRITY_PLAY_STORE_NOT_FOUND' });

    await expect(attestWithVerdict({}, prepareProvider)).rejects.toMatchObject(REJECTION);
  });

  test.each([429, 503])('reports an outage when Google returns %i', async (status) => {
    await expect(attestWithVerdict({ status })).rejects.toMatchObject({
      code: 'provider-unavailable',
    });
  });

  test('obtains no token from an unconfigured server', async () => {
    delete process.env.ANDROID_PACKAGE_NAME;

    await expect(attestWithVerdict()).rejects.toMatchObject({ code: 'provider-unavailable' });
  });
});
