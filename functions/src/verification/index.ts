import {onRequest} from 'firebase-functions/https';
import {VERIFICATION_FUNCTION_NAME} from '../../../domain/verification';
import type {CloudFunctions} from '../common/defineCallable';
import {sendHtmlPage} from '../common/htmlPage';
import type {FunctionDependencies} from '../dependencies';
import {findPublicReceipt} from './findPublicReceipt';
import {renderNotFoundPage, renderVerificationPage} from './verificationPage';

// The endpoint needs no sign-in, so the cap bounds its cost.
const MAX_INSTANCE_COUNT = 3;

export function createVerificationFunctions({firestore}: FunctionDependencies): CloudFunctions {
  return {
    [VERIFICATION_FUNCTION_NAME]: onRequest({maxInstances: MAX_INSTANCE_COUNT}, async (request, response) => {
      const receipt = await findPublicReceipt(firestore, request.path.split('/').at(-1) ?? '');
      sendHtmlPage(response, receipt ? renderVerificationPage(receipt) : renderNotFoundPage());
    }),
  };
}
