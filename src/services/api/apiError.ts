import {FirebaseError} from 'firebase/app';
import pTimeout from 'p-timeout';
import {z} from 'zod';
import {ERROR_REASONS, type ErrorReason} from '../../../domain/callables';
import {ExpectedError} from '../expectedError';

export const REQUEST_TIMEOUT_MS = 15_000;

const errorDetailsSchema = z.object({details: z.looseObject({reason: z.enum(ERROR_REASONS)})});

/** The server refused the request and changed nothing. Repeating it gives the same result. */
export class RejectedError extends ExpectedError {
  constructor(
    readonly reason: ErrorReason,
    /** Placeholders of the reason's translation. */
    readonly values: Record<string, unknown> = {},
  ) {
    super(`The request was rejected with reason ${reason}`);
    this.name = 'RejectedError';
  }
}

/** No usable response arrived. The server may or may not have applied the request. */
export class ConnectionError extends ExpectedError {
  constructor(
    message: string,
    readonly isTimeout = false,
  ) {
    super(message);
    this.name = 'ConnectionError';
  }
}

export function hasReason(error: unknown, reason: ErrorReason): error is RejectedError {
  return error instanceof RejectedError && error.reason === reason;
}

/**
 * Only `details.reason` proves a refusal: the SDK reports no network as `internal`, overload as
 * `resource-exhausted` and a failed token refresh as `unauthenticated`.
 */
export function convertToApiError(error: unknown): unknown {
  // Firestore's failed-precondition is a missing index: a deployment fault, which must reach the crash reporter.
  if (!(error instanceof FirebaseError) || error.code === 'failed-precondition') {
    return error;
  }
  const details = errorDetailsSchema.safeParse(error).data?.details;
  if (details) {
    return new RejectedError(details.reason, details);
  }
  if (error.code === 'permission-denied') {
    return new RejectedError('PERMISSION_DENIED');
  }
  return new ConnectionError(`The request failed with code ${error.code}`, error.code.endsWith('deadline-exceeded'));
}

/** Bounds `request` by `timeoutMs` and converts SDK errors to RejectedError or ConnectionError. */
export async function awaitRequest<Result>(request: Promise<Result>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<Result> {
  try {
    return await pTimeout(request, {
      milliseconds: timeoutMs,
      message: new ConnectionError(`No response arrived within timeoutMs ${timeoutMs}`, true),
    });
  } catch (error) {
    throw convertToApiError(error);
  }
}
