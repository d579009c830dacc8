import type {CloudFunctions} from './common/defineCallable';
import type {FunctionDependencies} from './dependencies';
import {createSignInFunctions} from './signIn';
import {createAccountFunctions} from './accounts';
import {createOrganizationFunctions} from './organizations';
import {createMemberFunctions} from './members';
import {createDonorFunctions} from './donors';
import {createDonorImportFunctions} from './donorImport';
import {createReceiptFunctions} from './receipts';
import {createVerificationFunctions} from './verification';
import {createEventFunctions} from './events';
import {createHandoverFunctions} from './handovers';
import {createMediaFunctions} from './media';
import {createPurchaseFunctions} from './purchases';

export function createFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return {
    ...createSignInFunctions(dependencies),
    ...createAccountFunctions(dependencies),
    ...createOrganizationFunctions(dependencies),
    ...createMemberFunctions(dependencies),
    ...createDonorFunctions(dependencies),
    ...createDonorImportFunctions(dependencies),
    ...createReceiptFunctions(dependencies),
    ...createVerificationFunctions(dependencies),
    ...createEventFunctions(dependencies),
    ...createHandoverFunctions(dependencies),
    ...createMediaFunctions(dependencies),
    ...createPurchaseFunctions(dependencies),
  };
}
