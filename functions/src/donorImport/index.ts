import {type CloudFunctions, defineCallable} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {importDonors} from './importDonors';

export function createDonorImportFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return defineCallable(dependencies, 'importDonors', importDonors);
}
