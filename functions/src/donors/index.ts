import type {CloudFunctions} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';

export function createDonorFunctions(_dependencies: FunctionDependencies): CloudFunctions {
  return {};
}
