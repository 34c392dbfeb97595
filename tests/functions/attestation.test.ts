import { setAppAttestRootCertificate } from 'appattest-checker-node';
import { encode } from 'cbor';
import { FieldValue } from 'firebase-admin/firestore';
import { attestAndroidDevice } from '@/shared/services/deviceCheck/attestAndroidDevice';
import { attestIosDevice } from '@/shared/services/deviceCheck/attestIosDevice';
import { createAppAttestDevice, createCertificateAuthority } from '../support/appAttest';
import { startAttestationServer } from '../support/attestationServer';
import { createMemoryStorage } from '../support/memoryStorage';
import { server, setServerTime } from '../support/server';

jest.mock('firebase-functions/logger');

const PACKAGE_NAME = 'jp.ichizen.app';
const APPLE_APP_ID = `TEAM123456.${PACKAGE_NAME}`;
const ISSUED_TOKEN = { token: 'issued', ttlMillis: 86_400_000 };
const REJECTION = { code: 'device-rejected' };

let attestationServer;

beforeAll(async () => {
  attestationServer = await startAttestationServer(PACKAGE_NAME);
});
beforeEach(() => {
  delete process.env.APP_ATTEST_ALLOW_DEVELOPMENT;
  Object.assign(process.env, {
    APPLE_TEAM_ID: 'TEAM123456',
    IOS_BUNDLE_ID: PACKAGE_NAME,
    ANDROID_PACKAGE_NAME: PACKAGE_NAME,
  });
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

  test('refuses a replayed challenge', async () => {
    const { challenge } = await postJson('issueChallenge', {});
    expect(await submitProof(challenge)).toEqual(ISSUED_TOKEN);

    expect(await submitProof(challenge)).toMatchObject({ code: 'challenge-invalid' });
  });

  test('refuses a challenge after 5 minutes', async () => {
    setServerTime('2027-03-10T10:00:00Z');
    const { challenge } = await postJson('issueChallenge', {});

    setServerTime('2027-03-10T10:05:00Z');

    expect(await submitProof(challenge)).toMatchObject({ code: 'challenge-invalid' });
  });

  test('refuses a challenge that it did not issue', async () => {
    expect(await submitProof('0'.repeat(64))).toMatchObject({ code: 'challenge-invalid' });
  });

  test('refuses a body without a proof', async () => {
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

  test.each([429, 503])('reports an outage when Google answers %i', async (status) => {
    await expect(attestWithVerdict({ status })).rejects.toMatchObject({
      code: 'provider-unavailable',
    });
  });

  test('obtains no token from an unconfigured server', async () => {
    delete process.env.ANDROID_PACKAGE_NAME;

    await expect(attestWithVerdict()).rejects.toMatchObject({ code: 'provider-unavailable' });
  });
});

describe('attestIosDevice', () => {
  let authority;
  let storage;

  beforeAll(async () => {
    authority = await createCertificateAuthority();
    setAppAttestRootCertificate(authority.rootPem);
  });
  beforeEach(() => {
    storage = createMemoryStorage();
  });

  function createDevice(options) {
    return createAppAttestDevice({ authority, appId: APPLE_APP_ID, ...options });
  }

  function attestDevice(integrity) {
    return attestIosDevice({ integrity, storage, functionsUrl: attestationServer.url });
  }

  test('obtains a token for a new key', async () => {
    expect(await attestDevice(createDevice())).toEqual(ISSUED_TOKEN);
  });

  test('obtains later tokens with the same key', async () => {
    const device = createDevice();
    await attestDevice(device);

    expect(await attestDevice(device)).toEqual(ISSUED_TOKEN);
    expect(device.generateKeyAsync).toHaveBeenCalledTimes(1);
  });

  test('obtains a token after a backup is restored to another phone', async () => {
    await attestDevice(createDevice());

    expect(await attestDevice(createDevice())).toEqual(ISSUED_TOKEN);
  });

  test('needs a new key once signCount repeats', async () => {
    const device = createDevice();
    await attestDevice(device);
    await attestDevice(device);
    device.signCount = 0;

    await attestDevice(device);

    expect(device.generateKeyAsync).toHaveBeenCalledTimes(2);
  });

  test('is rejected when its assertion and its attestation sign another challenge', async () => {
    const device = createDevice();
    await attestDevice(device);
    const replayingDevice = {
      ...device,
      attestKeyAsync: (keyId) => device.attestKeyAsync(keyId, 'other'),
      generateAssertionAsync: (keyId) => device.generateAssertionAsync(keyId, 'other'),
    };

    await expect(attestDevice(replayingDevice)).rejects.toMatchObject(REJECTION);
  });

  test('keeps using a key that was stored without isDevelopment', async () => {
    const device = createDevice();
    await attestDevice(device);
    const [keyReference] = await server.firestore.collection('attestedKeys').listDocuments();
    await keyReference.update({ isDevelopment: FieldValue.delete() });

    expect(await attestDevice(device)).toEqual(ISSUED_TOKEN);
    expect(device.generateKeyAsync).toHaveBeenCalledTimes(1);
  });

  describe("in Apple's development environment", () => {
    let device;

    beforeEach(() => {
      device = createDevice({ aaguid: 'appattestdevelop' });
    });

    test('is rejected by default', async () => {
      await expect(attestDevice(device)).rejects.toMatchObject(REJECTION);
    });

    test('obtains a token from a project that allows it', async () => {
      process.env.APP_ATTEST_ALLOW_DEVELOPMENT = 'true';

      expect(await attestDevice(device)).toEqual(ISSUED_TOKEN);
    });

    test('is rejected with a registered key once the project stops allowing it', async () => {
      process.env.APP_ATTEST_ALLOW_DEVELOPMENT = 'true';
      await attestDevice(device);

      process.env.APP_ATTEST_ALLOW_DEVELOPMENT = 'false';

      await expect(attestDevice(device)).rejects.toMatchObject(REJECTION);
    });
  });

  test('is rejected for an attestation whose statement is null', async () => {
    const attestation = encode({
      fmt: 'apple-appattest',
      attStmt: null,
      authData: Buffer.alloc(88),
    });
    const device = {
      ...createDevice(),
      attestKeyAsync: async () => attestation.toString('base64'),
    };

    await expect(attestDevice(device)).rejects.toMatchObject(REJECTION);
  });

  test('is rejected for another app', async () => {
    const device = createDevice({ appId: 'TEAM123456.com.example.other' });

    await expect(attestDevice(device)).rejects.toMatchObject(REJECTION);
  });

  test('is rejected for a certificate under another root', async () => {
    const device = createDevice({ authority: await createCertificateAuthority() });

    await expect(attestDevice(device)).rejects.toMatchObject(REJECTION);
  });

  test('is rejected on a device without App Attest', async () => {
    await expect(attestDevice({ isSupported: false })).rejects.toMatchObject(REJECTION);
  });
});
