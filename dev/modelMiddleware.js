const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const CONTENT_TYPES = {
  '.js': 'text/javascript',
  '.tflite': 'application/octet-stream',
  '.wasm': 'application/wasm',
};

/** Returns a `[url, filePath]` entry for each file of `directory` that has a known content type. */
function listRoutes(urlPrefix, directory) {
  return readdirSync(directory)
    .filter((fileName) => path.extname(fileName) in CONTENT_TYPES)
    .map((fileName) => [urlPrefix + fileName, path.join(directory, fileName)]);
}

/** Serves the detection models and LiteRT's WebAssembly build. `/has-models` reports whether it does. */
function createModelMiddleware(modelDirectory, nextMiddleware) {
  const wasmDirectory = path.join(path.dirname(require.resolve('@litertjs/core')), '../wasm');
  const filePathsByUrl = new Map(
    modelDirectory
      ? [...listRoutes('/models/', modelDirectory), ...listRoutes('/litert/', wasmDirectory)]
      : [],
  );

  return (request, response, next) => {
    if (request.url === '/has-models') return response.end(JSON.stringify(Boolean(modelDirectory)));
    const filePath = filePathsByUrl.get(request.url);
    if (filePath === undefined) return nextMiddleware(request, response, next);
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)]);
    response.end(readFileSync(filePath));
  };
}

module.exports = { createModelMiddleware };
