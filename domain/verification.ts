/** Printed receipts link to this name, so it can never change. */
export const VERIFICATION_FUNCTION_NAME = 'verifyReceipt';

export function buildVerificationUrl(functionsUrl: string, verificationToken: string): string {
  return `${functionsUrl}/${VERIFICATION_FUNCTION_NAME}/${verificationToken}`;
}
