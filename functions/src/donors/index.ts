import {type CloudFunctions, defineCallable} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {deleteDonor} from './deleteDonor';
import {dropPendingItem} from './dropPendingItem';
import {saveDonor} from './saveDonor';
import {savePendingItem} from './savePendingItem';

export function createDonorFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return {
    ...defineCallable(dependencies, 'saveDonor', saveDonor),
    ...defineCallable(dependencies, 'deleteDonor', deleteDonor),
    ...defineCallable(dependencies, 'savePendingItem', savePendingItem),
    ...defineCallable(dependencies, 'dropPendingItem', dropPendingItem),
  };
}
