import {error as logError} from 'firebase-functions/logger';
import {createTransport, type Transporter} from 'nodemailer';
import {createCallableError} from '../common/errors';
import {parseSetting, readSetting} from '../settings';
import {renderCodeEmail} from './codeEmail';
import {collectFulfilled} from './collectFulfilled';
import type {CodeDelivery, SignInDependencies} from './dependencies';

// Shorter than the app's request timeout, so that the user sees why the request failed.
const SMTP_TIMEOUT_MS = 10_000;

function createSmtpTransport(url: string): Transporter {
  return createTransport({
    url,
    // By default nodemailer continues in plain text if the server does not offer STARTTLS.
    requireTLS: new URL(url).searchParams.get('requireTLS') !== 'false',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

async function deliverCode(deliveries: CodeDelivery[]): Promise<Record<string, never>> {
  const messages = deliveries.flatMap(delivery =>
    delivery.email === null ? [] : {to: delivery.email, ...renderCodeEmail(delivery)},
  );
  if (messages.length === 0) {
    throw createCallableError('failed-precondition', 'EMAIL_REQUIRED', 'email is required for a phone with no account');
  }
  const from = readSetting('MAIL_FROM');
  const transport = parseSetting('SMTP_URL', createSmtpTransport);

  // One undeliverable address must not block the phone's other accounts.
  await collectFulfilled(
    messages.map(message =>
      transport.sendMail({from, ...message}).catch(({code, responseCode}: {code?: string; responseCode?: number}) => {
        // The error's message can quote the recipient's address.
        logError('SMTP delivery failed', {code, responseCode});
        throw createCallableError('unavailable', 'EMAIL_NOT_SENT', `SMTP delivery failed with code ${code}`);
      }),
    ),
  );
  return {};
}

export function createSignInDependencies(): SignInDependencies {
  return {deliverCode};
}
