import {type CloudFunctions, defineCallable} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {createOrganization} from './createOrganization';
import {syncOrganizationName} from './syncOrganizationName';

export function createOrganizationFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return {
    ...defineCallable(dependencies, 'createOrganization', createOrganization),
    ...defineCallable(dependencies, 'syncOrganizationName', syncOrganizationName),
  };
}
