import {type CloudFunctions, defineCallable} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {acceptInvite, declineInvite} from './answerInvite';
import {changeName} from './changeName';
import {createMemberSignInCode} from './createMemberSignInCode';
import {inviteMember} from './inviteMember';
import {removeMember} from './removeMember';

export function createMemberFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return {
    ...defineCallable(dependencies, 'inviteMember', inviteMember),
    ...defineCallable(dependencies, 'acceptInvite', acceptInvite),
    ...defineCallable(dependencies, 'declineInvite', declineInvite),
    ...defineCallable(dependencies, 'removeMember', removeMember),
    ...defineCallable(dependencies, 'createMemberSignInCode', createMemberSignInCode),
    ...defineCallable(dependencies, 'changeName', changeName),
  };
}
