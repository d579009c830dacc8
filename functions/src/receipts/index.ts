import {type CloudFunctions, defineCallable} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {abortReceiptAttempts} from './abortReceiptAttempts';
import {cancelReceipt} from './cancelReceipt';
import {correctReceipt} from './correctReceipt';
import {issueReceipt} from './issueReceipt';
import {createTransactionQueues} from './transactionQueues';

// Each instance has its own queues, so this bounds the transactions that contend for one organization.
const OPTIONS = {maxInstances: 3};

export function createReceiptFunctions(dependencies: FunctionDependencies): CloudFunctions {
  const queueHandler = createTransactionQueues();
  return {
    ...defineCallable(dependencies, 'issueReceipt', queueHandler(issueReceipt), OPTIONS),
    ...defineCallable(dependencies, 'cancelReceipt', queueHandler(cancelReceipt), OPTIONS),
    ...defineCallable(dependencies, 'correctReceipt', queueHandler(correctReceipt), OPTIONS),
    ...defineCallable(dependencies, 'abortReceiptAttempts', abortReceiptAttempts),
  };
}
