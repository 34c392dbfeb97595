const { createMetroConfig } = require('./createMetroConfig');

module.exports = createMetroConfig(__dirname);
