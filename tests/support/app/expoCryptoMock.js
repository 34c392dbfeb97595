const { createHash, randomUUID } = require('node:crypto');

module.exports = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  randomUUID: () => randomUUID(),
};
