import { createHash, KeyObject, sign, webcrypto } from 'node:crypto';
import { Extension, X509CertificateGenerator } from '@peculiar/x509';
import { encode } from 'cbor';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const NONCE_OID = '1.2.840.113635.100.8.2';
// The DER header of SEQUENCE { [1] { OCTET STRING of 32 bytes } }.
const NONCE_HEADER = Buffer.from('3024a1220420', 'hex');

function computeSha256(...parts) {
  return parts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest();
}

function generateKeyPair() {
  return webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
}

function issueCertificate({ publicKey }, issuerKeys, extensions = []) {
  return X509CertificateGenerator.create(
    {
      subject: 'CN=Test',
      issuer: 'CN=Test',
      publicKey,
      signingKey: issuerKeys.privateKey,
      signingAlgorithm: ALGORITHM,
      extensions,
    },
    webcrypto,
  );
}

/** Generates a root and an intermediate certificate that stand in for Apple's. */
export async function createCertificateAuthority() {
  const rootKeys = await generateKeyPair();
  const keys = await generateKeyPair();
  return {
    rootPem: (await issueCertificate(rootKeys, rootKeys)).toString(),
    certificate: await issueCertificate(keys, rootKeys),
    keys,
  };
}

/** Returns the iOS functions of @expo/app-integrity, which produce App Attest's binary formats. */
export function createAppAttestDevice({ authority, appId, aaguid = 'appattest' }) {
  const keysById = new Map();

  function buildAuthenticatorData(signCount) {
    return Buffer.concat([computeSha256(appId), Buffer.from([0x40, 0, 0, 0, signCount])]);
  }

  return {
    isSupported: true,
    signCount: 0,

    generateKeyAsync: jest.fn(async () => {
      const keys = await generateKeyPair();
      const publicKey = Buffer.from(await webcrypto.subtle.exportKey('raw', keys.publicKey));
      const keyId = computeSha256(publicKey).toString('base64');
      keysById.set(keyId, keys);
      return keyId;
    }),

    async attestKeyAsync(keyId, challenge) {
      const authData = Buffer.concat([
        buildAuthenticatorData(0),
        Buffer.from(aaguid.padEnd(16, '\0')),
        Buffer.from([0, 32]),
        Buffer.from(keyId, 'base64'),
        encode({}),
      ]);
      const nonce = computeSha256(authData, computeSha256(challenge));
      const extension = new Extension(NONCE_OID, false, Buffer.concat([NONCE_HEADER, nonce]));
      const leaf = await issueCertificate(keysById.get(keyId), authority.keys, [extension]);
      const x5c = [leaf, authority.certificate].map(({ rawData }) => Buffer.from(rawData));
      const attStmt = { x5c, receipt: Buffer.from('receipt') };
      return encode({ fmt: 'apple-appattest', attStmt, authData }).toString('base64');
    },

    async generateAssertionAsync(keyId, challenge) {
      if (!keysById.has(keyId)) throw new Error('Invalid key provided');
      this.signCount += 1;
      const authenticatorData = buildAuthenticatorData(this.signCount);
      const nonce = computeSha256(authenticatorData, computeSha256(challenge));
      const signature = sign('sha256', nonce, KeyObject.from(keysById.get(keyId).privateKey));
      return encode({ signature, authenticatorData }).toString('base64');
    },
  };
}
