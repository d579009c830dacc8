import {type CloudFunctions, defineCallable} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {createOrganization} from './createOrganization';

export function createOrganizationFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return defineCallable(dependencies, 'createOrganization', createOrganization);
}
