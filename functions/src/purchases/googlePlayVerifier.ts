import {androidpublisher, type androidpublisher_v3} from '@googleapis/androidpublisher';
import {z} from 'zod';
import {type GooglePlayVerifier, InvalidProofError, type RefundChange, type VerifiedPurchase} from './dependencies';

// Verifying and consuming must both fit in the app's request timeout. The app repeats a failed request.
const REQUEST_OPTIONS = {timeout: 6_000, retry: false};

const PURCHASE_STATES = {PURCHASED: 'purchased', PENDING: 'pending', CANCELLED: 'refunded'} as const;
const purchaseStateSchema = z.enum(['PURCHASED', 'PENDING', 'CANCELLED']);

// 401 and 403 concern this server's credentials and say nothing about the token.
const invalidTokenErrorSchema = z.object({status: z.literal([400, 404, 410])});

function throwApiError(error: unknown): never {
  const status = invalidTokenErrorSchema.safeParse(error).data?.status;
  throw status ? new InvalidProofError(`Google Play refused the purchase token with status ${status}`) : error;
}

export function createGooglePlayVerifier(
  packageName: string,
  clientOptions: Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'>,
): GooglePlayVerifier {
  const {purchases} = androidpublisher({
    version: 'v3',
    fetchImplementation: fetch,
    ...REQUEST_OPTIONS,
    ...clientOptions,
  });

  async function verifyProof(token: string): Promise<VerifiedPurchase> {
    const {data} = await purchases.productsv2.getproductpurchasev2({packageName, token}).catch(throwApiError);
    const {productId = null, productOfferDetails: offer} = data.productLineItem?.[0] ?? {};
    const state = PURCHASE_STATES[purchaseStateSchema.parse(data.purchaseStateContext?.purchaseState)];
    const isConsumable = productId !== null && offer?.consumptionState !== 'CONSUMPTION_STATE_CONSUMED';
    return {
      // A purchase made with a promo code has no order.
      transactionId: data.orderId ?? token,
      productId,
      accountToken: data.obfuscatedExternalAccountId ?? null,
      state: state === 'purchased' && offer?.refundableQuantity === 0 ? 'refunded' : state,
      isTest: Boolean(data.testPurchaseContext),
      consumePurchase: isConsumable ? () => purchases.products.consume({packageName, productId, token}) : undefined,
    };
  }

  async function listRefunds(pageToken?: string): Promise<RefundChange[]> {
    const {data} = await purchases.voidedpurchases.list({packageName, token: pageToken});
    const refunds = (data.voidedPurchases ?? []).map(({orderId, purchaseToken, voidedTimeMillis}) => ({
      transactionId: z.string().parse(orderId ?? purchaseToken),
      isRefunded: true,
      changedAtMs: Number(voidedTimeMillis),
    }));
    const nextPageToken = data.tokenPagination?.nextPageToken;
    return nextPageToken ? [...refunds, ...(await listRefunds(nextPageToken))] : refunds;
  }

  return {verifyProof, listRefunds};
}
