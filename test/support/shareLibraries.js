// Jest would load these again for each test file, in a sandbox in which they run several times slower.
// Node loads them once per worker. They hold no state that a test observes.
const LIBRARY_NAMES = [
  '@apple/app-store-server-library',
  '@googleapis/androidpublisher',
  '@grpc/grpc-js',
  'express',
  'google-auth-library',
  'google-gax',
  'google-gax/build/src/fallback',
  'jsonwebtoken',
  'jsqr',
  'jsrsasign',
  'jwks-rsa',
  'playwright-core',
  // PDF.js is ESM only, which Node's require can load and Jest's cannot.
  'pdfjs-dist/legacy/build/pdf.mjs',
];

const requireWithNode = process.getBuiltinModule('module').createRequire(__filename);
for (const name of LIBRARY_NAMES) {
  jest.doMock(name, () => requireWithNode(name));
}
