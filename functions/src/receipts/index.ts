import type {CloudFunctions} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';

export function createReceiptFunctions(_dependencies: FunctionDependencies): CloudFunctions {
  return {};
}
