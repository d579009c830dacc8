import {onSchedule} from 'firebase-functions/scheduler';
import {type CloudFunctions, defineCallable} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {createPrivacyEndpoint} from '../privacy/privacyEndpoint';
import {completeDueDeletions} from './completeDeletions';
import {requestDeletion} from './requestDeletion';
import {withdrawDeletion} from './withdrawDeletion';

export function createAccountFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return {
    ...defineCallable(dependencies, 'requestDeletion', requestDeletion),
    ...defineCallable(dependencies, 'withdrawDeletion', withdrawDeletion),
    completeDueDeletions: onSchedule(
      {schedule: 'every day 03:00', timeZone: 'Asia/Kolkata', timeoutSeconds: 1800, retryCount: 3},
      () => completeDueDeletions(dependencies),
    ),
    privacy: createPrivacyEndpoint(dependencies),
  };
}
