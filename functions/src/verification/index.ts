import type {CloudFunctions} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';

export function createVerificationFunctions(_dependencies: FunctionDependencies): CloudFunctions {
  return {};
}
