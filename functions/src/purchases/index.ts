import {onRequest} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';
import {type CloudFunctions, defineCallable} from '../common/defineCallable';
import type {FunctionDependencies} from '../dependencies';
import {preparePurchase} from './preparePurchase';
import {receiveAppStoreNotification, syncGooglePlayRefunds} from './refunds';
import {verifyPurchase} from './verifyPurchase';

export function createPurchaseFunctions(dependencies: FunctionDependencies): CloudFunctions {
  return {
    ...defineCallable(dependencies, 'preparePurchase', preparePurchase),
    ...defineCallable(dependencies, 'verifyPurchase', verifyPurchase),
    syncGooglePlayRefunds: onSchedule('every 6 hours', () => syncGooglePlayRefunds(dependencies)),
    receiveAppStoreNotification: onRequest(async ({body}, response) => {
      response.sendStatus(await receiveAppStoreNotification(dependencies, String(body?.signedPayload)));
    }),
  };
}
