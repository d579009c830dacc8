import type {CloudFunctions} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';

export function createHandoverFunctions(_dependencies: FunctionDependencies): CloudFunctions {
  return {};
}
