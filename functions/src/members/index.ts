import type {CloudFunctions} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';

export function createMemberFunctions(_dependencies: FunctionDependencies): CloudFunctions {
  return {};
}
