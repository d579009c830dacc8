import type {CloudFunctions} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';

export function createMediaFunctions(_dependencies: FunctionDependencies): CloudFunctions {
  return {};
}
