import type {CrashReporter} from '../platform/device';

/** A failure that normal use causes and that the app explains to the user. */
export class ExpectedError extends Error {}

export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof ExpectedError)) {
    crashReporter.reportError(error);
  }
}
