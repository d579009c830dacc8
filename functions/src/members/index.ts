import {HttpsError, onCall} from 'firebase-functions/https';
import {type CloudFunctions, defineCallable, parseRequest} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {getSignInTimeMs} from '../signIn/signInToken';
import {acceptInvite, declineInvite} from './answerInvite';
import {changeName} from './changeName';
import {createMemberSignInCode} from './createMemberSignInCode';
import {inviteMember} from './inviteMember';
import {removeMember} from './removeMember';

export function createMemberFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return {
    ...defineCallable(dependencies, 'inviteMember', inviteMember),
    acceptInvite: onCall(async ({auth, data}) => {
      if (!auth) {
        throw new HttpsError('unauthenticated', 'acceptInvite requires a signed-in caller');
      }
      await acceptInvite(dependencies, auth.uid, parseRequest('acceptInvite', data), getSignInTimeMs(auth.token));
      return {};
    }),
    ...defineCallable(dependencies, 'declineInvite', declineInvite),
    ...defineCallable(dependencies, 'removeMember', removeMember),
    ...defineCallable(dependencies, 'createMemberSignInCode', createMemberSignInCode),
    ...defineCallable(dependencies, 'changeName', changeName),
  };
}
