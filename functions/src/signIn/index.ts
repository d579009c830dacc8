import type {CloudFunctions} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';

export function createSignInFunctions(_dependencies: FunctionDependencies): CloudFunctions {
  return {};
}
