import {type HttpsFunction, onRequest} from 'firebase-functions/https';
import {detectMime} from '../../../domain/media';
import type {FunctionDependencies} from '../dependencies';
import {verifySignedQuery} from './signedQuery';
import {readMedia} from './storage';

/** The signature is the only credential, so any origin may send the request. */
export function createMediaEndpoint(dependencies: FunctionDependencies): HttpsFunction {
  return onRequest({cors: true}, async (request, response) => {
    response.set({'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff'});
    const path = verifySignedQuery(dependencies, request.query);
    if (path === null) {
      response.sendStatus(403);
      return;
    }
    const bytes = await readMedia(dependencies.firestore.doc(path));
    if (bytes.length === 0) {
      response.sendStatus(404);
      return;
    }
    response.type(detectMime(bytes)).send(bytes);
  });
}
