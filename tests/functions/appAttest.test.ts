import { setAppAttestRootCertificate } from 'appattest-checker-node';
import { encode } from 'cbor';
import { FieldValue } from 'firebase-admin/firestore';
import { attestIosDevice } from '@/shared/services/deviceCheck/attestIosDevice';
import { createAppAttestDevice, createCertificateAuthority } from '../support/appAttest';
import { startAttestationServer } from '../support/attestationServer';
import { createMemoryStorage } from '../support/memoryStorage';
import { server } from '../support/server';

jest.mock('firebase-functions/logger');

const BUNDLE_ID = 'jp.ichizen.app';
const APPLE_APP_ID = `TEAM123456.${BUNDLE_ID}`;
const ISSUED_TOKEN = { token: 'issued', ttlMillis: 86_400_000 };
const REJECTION = { code: 'device-rejected' };

let attestationServer;

beforeAll(async () => {
  attestationServer = await startAttestationServer(BUNDLE_ID);
});
beforeEach(() => {
  delete process.env.APP_ATTEST_ALLOW_DEVELOPMENT;
  Object.assign(process.env, {
    APPLE_TEAM_ID: 'TEAM123456',
    IOS_BUNDLE_ID: BUNDLE_ID,
  });
});
afterAll(() => void attestationServer.stopServer());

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
