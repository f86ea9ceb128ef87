const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { createModelMiddleware } = require('./modelMiddleware');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['src', 'assets', 'node_modules'].map((name) => path.join(__dirname, '..', name));
config.server.enhanceMiddleware = (metroMiddleware) =>
  createModelMiddleware(process.env.MODEL_DIRECTORY, metroMiddleware);

module.exports = config;
