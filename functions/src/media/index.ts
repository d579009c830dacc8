import {type CloudFunctions, defineCallable} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {createMediaEndpoint} from './mediaEndpoint';
import {putMedia} from './putMedia';
import {removeMedia} from './removeMedia';
import {signMediaUrl} from './signMediaUrl';

export function createMediaFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return {
    ...defineCallable(dependencies, 'putMedia', putMedia),
    ...defineCallable(dependencies, 'signMediaUrl', signMediaUrl),
    ...defineCallable(dependencies, 'removeMedia', removeMedia),
    media: createMediaEndpoint(dependencies),
  };
}
