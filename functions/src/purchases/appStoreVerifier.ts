import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  type VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import {z} from 'zod';
import {type AppStoreVerifier, InvalidProofError, type RefundChange, type VerifiedPurchase} from './dependencies';

// App Review and TestFlight buy in the sandbox. The library's other environments skip the signature check.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];
const SHOULD_CHECK_REVOCATION = true;

interface AppStoreSettings {
  appId: number;
  /** Apple's root certificate, DER-encoded. */
  rootCertificate: Buffer;
}

function throwVerificationError({errors}: AggregateError): never {
  const statuses = errors.map((error: VerificationException) => error.status);
  const message = `App Store verification failed with ${statuses.map(status => VerificationStatus[status]).join(', ')}`;
  throw statuses.includes(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
    ? new Error(message)
    : new InvalidProofError(message);
}

export function createAppStoreVerifier(bundleId: string, {appId, rootCertificate}: AppStoreSettings): AppStoreVerifier {
  const verifiers = ENVIRONMENTS.map(
    environment => new SignedDataVerifier([rootCertificate], SHOULD_CHECK_REVOCATION, environment, bundleId, appId),
  );

  function decodeInAnyEnvironment<Payload>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    return Promise.any(verifiers.map(decodePayload)).catch(throwVerificationError);
  }

  async function verifyProof(signedTransaction: string): Promise<VerifiedPurchase> {
    const transaction = await decodeInAnyEnvironment(verifier =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    return {
      transactionId: z.string().parse(transaction.transactionId),
      productId: transaction.productId ?? null,
      accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
      state: transaction.revocationDate === undefined ? 'purchased' : 'refunded',
      isTest: transaction.environment !== Environment.PRODUCTION,
    };
  }

  async function verifyNotification(signedPayload: string): Promise<RefundChange | null> {
    const {notificationType, data, signedDate} = await decodeInAnyEnvironment(verifier =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    const isRefunded = notificationType === NotificationTypeV2.REFUND;
    if (!isRefunded && notificationType !== NotificationTypeV2.REFUND_REVERSED) {
      return null;
    }
    const {transactionId} = await verifyProof(z.string().parse(data?.signedTransactionInfo));
    return {transactionId, isRefunded, changedAtMs: z.number().parse(signedDate)};
  }

  return {verifyProof, verifyNotification};
}
