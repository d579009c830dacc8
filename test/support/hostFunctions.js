// As in the Functions emulator, callables accept the Auth emulator's unsigned tokens.
process.env.FIREBASE_DEBUG_MODE = 'true';
process.env.FIREBASE_DEBUG_FEATURES = JSON.stringify({skipTokenVerification: true});
// The callable wrapper logs every request at this level.
console.debug = () => {};

const express = require('express');
const {FUNCTIONS_URL} = require('../../dev/emulatorSettings');
const {createDevDependencies} = require('../../dev/functions/dependencies');
const {createFunctions} = require('../../functions/src/createFunctions');
const {startLocalServer} = require('./localServer');

// The Functions emulator serves only the main project, so a test file with its own project serves the functions itself.
const app = express().use(express.json({limit: '32mb'}));
for (const [name, handler] of Object.entries(createFunctions(createDevDependencies()))) {
  app.use(`/${name}`, (request, response) => void handler(request, response));
}

const realFetch = global.fetch;
let server;

global.fetch = (url, options) => realFetch(String(url).replace(FUNCTIONS_URL, server.url), options);

beforeAll(async () => {
  server = await startLocalServer(app);
});

afterAll(() => server.close());
