import {captureException, type ErrorEvent, init} from '@sentry/react-native';
import type {CrashReporter} from '../device';

// A file error quotes its path, and a document's file name can hold a donor's name.
const DOCUMENT_NAME_PATTERN = /[^/]*\.(pdf|csv)\b/gi;

function redactDocumentNames(event: ErrorEvent): ErrorEvent {
  for (const exception of event.exception?.values ?? []) {
    exception.value = exception.value?.replace(DOCUMENT_NAME_PATTERN, '[redacted].$1');
  }
  return event;
}

/** Also reports uncaught errors and native crashes. Without `dsn` it sends nothing. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record labels, URLs and console output, which hold donors' names and numbers.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: redactDocumentNames,
  });
  return {reportError: error => void captureException(error)};
}
