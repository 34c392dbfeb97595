import { generateKeyPairSync, sign } from 'node:crypto';
import { KJUR } from 'jsrsasign';

// Apple's library accepts a chain only if its certificates carry these extensions.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

/** Creates a certificate chain shaped like Apple's, and signs payloads as the App Store does. */
export function createAppleSigner() {
  const root = createCertificate('Root', [AUTHORITY_EXTENSION]);
  const intermediate = createCertificate(
    'Intermediate',
    [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = createCertificate('Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload(payload) {
      const content = `${encodeSegment({ alg: 'ES256', x5c })}.${encodeSegment(payload)}`;
      const signature = sign('sha256', Buffer.from(content), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
    encodeUnsigned: (payload) =>
      `${encodeSegment({ alg: 'none', x5c })}.${encodeSegment(payload)}.`,
  };
}

function createCertificate(name, extensions, issuer) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: Buffer.from(certificate.tohex(), 'hex') };
}

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}
