import {onCall} from 'firebase-functions/https';
import {type CloudFunctions, defineCallable, parseRequest} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {changeEmail, requestEmailChangeCode} from './changeEmail';
import {getClientAddress} from './clientAddress';
import {requestCode} from './requestCode';
import {verifyCode} from './verifyCode';

export function createSignInFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return {
    requestCode: onCall(({rawRequest, data}) =>
      requestCode(dependencies, getClientAddress(rawRequest.headers), parseRequest('requestCode', data)),
    ),
    verifyCode: onCall(({rawRequest, data}) =>
      verifyCode(dependencies, getClientAddress(rawRequest.headers), parseRequest('verifyCode', data)),
    ),
    ...defineCallable(dependencies, 'requestEmailChangeCode', requestEmailChangeCode),
    ...defineCallable(dependencies, 'changeEmail', changeEmail),
  };
}
