import type {CloudFunctions} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';

export function createEventFunctions(_dependencies: FunctionDependencies): CloudFunctions {
  return {};
}
