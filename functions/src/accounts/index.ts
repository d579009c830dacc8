import type {CloudFunctions} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';

export function createAccountFunctions(_dependencies: FunctionDependencies): CloudFunctions {
  return {};
}
