import {type CloudFunctions, defineCallable} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {startEvent} from './startEvent';

export function createEventFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return defineCallable(dependencies, 'startEvent', startEvent);
}
