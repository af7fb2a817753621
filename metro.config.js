const { createMetroConfig } = require('./tools/create-metro-config');

module.exports = createMetroConfig(__dirname);
