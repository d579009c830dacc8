import which from 'which';
import {findChromium} from '../chromium';

/** Exits with one line for each missing program. */
export function requirePrerequisites(): void {
  const messages = [
    !which.sync('java', {nothrow: true}) &&
      'Java was not found on PATH. Install a JDK; the Firestore emulator needs it.',
    !which.sync('firebase', {nothrow: true}) &&
      'The Firebase CLI was not found on PATH. Run: npm install --global firebase-tools@14',
    !findChromium() &&
      'Chromium was not found on PATH. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
  ].filter(message => message !== false);
  if (messages.length > 0) {
    console.error(messages.join('\n'));
    process.exit(1);
  }
}
