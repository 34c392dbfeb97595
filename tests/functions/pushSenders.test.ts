import { generateKeyPairSync, randomUUID, verify } from 'node:crypto';
import { Agent } from 'node:https';
import { connect } from 'node:tls';
import { initializeApp } from 'firebase-admin/app';
import { createApnsSender, readApnsConfiguration } from '@/functions/src/push/apnsSender';
import { createFcmSender } from '@/functions/src/push/fcmSender';
import { TransientPushError } from '@/functions/src/push/pushSender';
import { startPushGateway } from '../support/pushGateway';

const MESSAGE = {
  title: '𠮷田さん',
  body: 'コメント「"<b>ありがとう</b>"」',
  collapseId: 'collapse-id',
  payload: { screen: 'post', postId: 'post', userId: 'user', notificationId: 'notification' },
};
const { title, body, collapseId, payload } = MESSAGE;

let gateway;
let sender;

beforeEach(async () => {
  gateway = await startPushGateway();
});
afterEach(() => {
  gateway.stopServer();
  jest.restoreAllMocks();
});

async function captureFailure(token) {
  const error = await sender.sendMessage(token, MESSAGE).catch((reason) => reason);
  return { message: error.message, isTransient: error instanceof TransientPushError };
}

describe('the APNs sender', () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  beforeEach(() => {
    jest.replaceProperty(process, 'env', {
      ...process.env,
      APNS_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      APNS_KEY_ID: 'KEYID',
      APNS_ENVIRONMENT: 'production',
      APPLE_TEAM_ID: 'TEAMID',
      IOS_BUNDLE_ID: 'jp.ichizen.app',
    });
    sender = createSender();
  });

  function createSender(options) {
    const connection = { address: gateway.host, port: gateway.port, ca: [gateway.certificatePem] };
    return createApnsSender(() => ({ ...readApnsConfiguration(), ...connection, ...options }));
  }

  test('sends an alert with the payload under `body`', async () => {
    expect(await sender.sendMessage('a1b2', MESSAGE)).toBe('sent');

    expect(gateway.requests).toMatchObject([
      {
        path: '/3/device/a1b2',
        headers: {
          'apns-topic': 'jp.ichizen.app',
          'apns-push-type': 'alert',
          'apns-collapse-id': collapseId,
        },
        body: { aps: { alert: { title, body }, sound: 'default' }, body: payload },
      },
    ]);
  });

  test('signs its provider token with the configured key', async () => {
    await sender.sendMessage('a1b2', MESSAGE);

    const segments = gateway.requests[0].headers.authorization.replace('bearer ', '').split('.');
    const [header, claims, signature] = segments.map((segment) =>
      Buffer.from(segment, 'base64url'),
    );
    const signedData = Buffer.from(segments.slice(0, 2).join('.'));
    expect({ ...JSON.parse(header), ...JSON.parse(claims) }).toMatchObject({
      kid: 'KEYID',
      iss: 'TEAMID',
    });
    expect(
      verify('sha256', signedData, { key: publicKey, dsaEncoding: 'ieee-p1363' }, signature),
    ).toBe(true);
  });

  test('reports an unregistered token', async () => {
    gateway.response = { status: 410, body: { reason: 'Unregistered', timestamp: 1 } };

    expect(await sender.sendMessage('a1b2', MESSAGE)).toBe('unregistered');
  });

  test.each([
    [400, 'BadDeviceToken', false],
    [403, 'InvalidProviderToken', false],
    [429, 'TooManyRequests', true],
    [503, 'ServiceUnavailable', true],
  ])('rejects on %i %s, with isTransient %s', async (status, reason, isTransient) => {
    gateway.response = { status, body: { reason } };

    expect(await captureFailure('a1b2')).toEqual({
      message: expect.stringContaining(reason),
      isTransient,
    });
  });

  test('opens a new connection after a request times out', async () => {
    sender = createSender({ requestTimeout: 1_000 });
    gateway.response = null;
    expect(await captureFailure('a1b2')).toMatchObject({ isTransient: true });
    gateway.response = { status: 200, body: {} };

    await sender.sendMessage('a1b2', MESSAGE);

    expect(gateway.sockets).toHaveLength(2);
  });

  test('names a missing environment variable', async () => {
    delete process.env.APNS_KEY_ID;

    await expect(sender.sendMessage('a1b2', MESSAGE)).rejects.toThrow('APNS_KEY_ID');
  });
});

describe('the FCM sender', () => {
  beforeEach(() => {
    // The SDK has no endpoint option, so this agent connects every request to the gateway.
    const httpAgent = new Agent();
    httpAgent.createConnection = () =>
      connect({ host: gateway.host, port: gateway.port, ca: gateway.certificatePem });
    const credential = {
      getAccessToken: async () => ({ access_token: 'access', expires_in: 3600 }),
    };
    sender = createFcmSender(
      initializeApp({ projectId: 'demo-push', credential, httpAgent }, randomUUID()),
    );
  });

  function buildErrorResponse(status, errorCode) {
    const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
    return { status, body: { error: { code: status, message: errorCode, details } } };
  }

  test('sends a notification with a channel and flat data', async () => {
    gateway.response = { status: 200, body: { name: 'projects/demo-push/messages/1' } };

    expect(await sender.sendMessage('device:token', MESSAGE)).toBe('sent');

    const android = { notification: { channel_id: 'activity', tag: collapseId } };
    expect(gateway.requests).toMatchObject([
      {
        path: '/v1/projects/demo-push/messages:send',
        headers: { authorization: 'Bearer access' },
        body: {
          message: { token: 'device:token', notification: { title, body }, data: payload, android },
        },
      },
    ]);
  });

  test('reports an unregistered token', async () => {
    gateway.response = buildErrorResponse(404, 'UNREGISTERED');

    expect(await sender.sendMessage('device:token', MESSAGE)).toBe('unregistered');
  });

  test.each([
    [400, 'INVALID_ARGUMENT', false],
    [429, 'QUOTA_EXCEEDED', true],
    [500, 'INTERNAL', true],
  ])('rejects on %i %s, with isTransient %s', async (status, errorCode, isTransient) => {
    gateway.response = buildErrorResponse(status, errorCode);

    expect(await captureFailure('device:token')).toEqual({
      message: expect.stringContaining(errorCode),
      isTransient,
    });
  });
});
