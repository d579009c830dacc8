import {FirebaseError} from 'firebase/app';
import {convertToApiError} from './apiError';

test.each([
  ['functions/resource-exhausted', {reason: 'FREE_LIMIT_REACHED'}, 'RejectedError'],
  ['functions/resource-exhausted', undefined, 'ConnectionError'],
  ['permission-denied', undefined, 'RejectedError'],
  ['unavailable', undefined, 'ConnectionError'],
  ['failed-precondition', undefined, 'FirebaseError'],
])('code %s with details %j is a %s', (code, details, expectedName) => {
  const error = Object.assign(new FirebaseError(code, 'The request failed'), {details});

  expect(convertToApiError(error).name).toBe(expectedName);
});
