import {createId} from '../../src/services/createId';
import {startLocalServer} from '../support/localServer';

const PATH_PREFIX = '/androidpublisher/v3/applications/com.saabhar.app/purchases/';

/** Serves the three methods of the Google Play Developer API that the verifier calls. */
export async function startGooglePlayApi() {
  const purchases = new Map();
  const voidedPurchases = [];
  const failureStatuses = new Map();

  function getResponse({pathname, searchParams}) {
    const [resource, ...segments] = pathname.replace(PATH_PREFIX, '').split('/');
    const purchase = purchases.get(segments.at(-1)?.replace(':consume', ''));
    const failureStatus = failureStatuses.get(resource);
    if (failureStatuses.delete(resource)) {
      return [failureStatus, {error: {code: failureStatus, message: 'The request failed.'}}];
    }
    if (resource === 'voidedpurchases') {
      const index = Number(searchParams.get('token'));
      const tokenPagination = index + 1 < voidedPurchases.length ? {nextPageToken: String(index + 1)} : undefined;
      return [200, {voidedPurchases: voidedPurchases.slice(index, index + 1), tokenPagination}];
    }
    if (!purchase) {
      return [400, {error: {code: 400, message: 'Invalid Value'}}];
    }
    if (resource === 'products') {
      purchase.productLineItem[0].productOfferDetails.consumptionState = 'CONSUMPTION_STATE_CONSUMED';
      return [200, {}];
    }
    return [200, purchase];
  }

  const server = await startLocalServer((request, response) => {
    const [status, body] = getResponse(new URL(request.url, server.url));
    if (status === null) {
      response.destroy();
    } else {
      response.writeHead(status, {'content-type': 'application/json'}).end(JSON.stringify(body));
    }
  });

  return {
    ...server,
    /** Returns the purchase token. */
    addPurchase({
      accountToken,
      productId = 'saabhar_plan_1_year',
      purchaseState = 'PURCHASED',
      refundableQuantity = 1,
      testPurchaseContext,
    }) {
      const token = createId();
      const consumptionState = 'CONSUMPTION_STATE_YET_TO_BE_CONSUMED';
      purchases.set(token, {
        orderId: `GPA.${createId()}`,
        obfuscatedExternalAccountId: accountToken,
        purchaseStateContext: {purchaseState},
        testPurchaseContext,
        productLineItem: [{productId, productOfferDetails: {quantity: 1, refundableQuantity, consumptionState}}],
      });
      return token;
    },
    completePayment(token) {
      purchases.get(token).purchaseStateContext.purchaseState = 'PURCHASED';
    },
    refundPurchase(token) {
      const {orderId, purchaseStateContext} = purchases.get(token);
      purchaseStateContext.purchaseState = 'CANCELLED';
      voidedPurchases.push({orderId, purchaseToken: token, voidedTimeMillis: String(Date.now())});
    },
    getConsumptionState: token => purchases.get(token).productLineItem[0].productOfferDetails.consumptionState,
    /** A null `status` drops the connection. */
    failNextRequest: (resource, status) => failureStatuses.set(resource, status),
  };
}
