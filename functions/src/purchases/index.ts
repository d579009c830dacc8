import type {CloudFunctions} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';

export function createPurchaseFunctions(_dependencies: FunctionDependencies): CloudFunctions {
  return {};
}
