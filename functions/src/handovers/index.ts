import {type CloudFunctions, defineCallable} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {recordHandover} from './recordHandover';
import {voidHandover} from './voidHandover';

export function createHandoverFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return {
    ...defineCallable(dependencies, 'recordHandover', recordHandover),
    ...defineCallable(dependencies, 'voidHandover', voidHandover),
  };
}
