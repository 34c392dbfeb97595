import { KeyObject, webcrypto } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';

const HOST = '127.0.0.1';
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

/** Starts a loopback TLS server for HTTP/1.1 and HTTP/2. It records `requests`, and sends `response`. */
export async function startPushGateway() {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const extensions = [new SubjectAlternativeNameExtension([{ type: 'ip', value: HOST }])];
  const certificate = await X509CertificateGenerator.createSelfSigned(
    { name: 'CN=Test gateway', keys, signingAlgorithm: ALGORITHM, extensions },
    webcrypto,
  );
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  const server = createSecureServer({ key, cert: certificate.toString(), allowHTTP1: true });
  await once(server.listen(0, HOST), 'listening');

  const sockets = [];
  const gateway = {
    host: HOST,
    port: server.address().port,
    certificatePem: certificate.toString(),
    sockets,
    requests: [],
    // `null` leaves each request pending.
    response: { status: 200, body: {} },
    stopServer() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
  server.on('connection', (socket) => sockets.push(socket));
  server.on('request', async (request, response) => {
    gateway.requests.push({
      path: request.url,
      headers: request.headers,
      body: await json(request),
    });
    if (!gateway.response) return;
    response.writeHead(gateway.response.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(gateway.response.body));
  });
  return gateway;
}
