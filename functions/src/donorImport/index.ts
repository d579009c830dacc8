import type {CloudFunctions} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';

export function createDonorImportFunctions(_dependencies: FunctionDependencies): CloudFunctions {
  return {};
}
