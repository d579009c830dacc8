import {auth} from '@googleapis/androidpublisher';
import {X509Certificate} from 'node:crypto';
import {z} from 'zod';
import {parseSetting} from '../settings';
import {createAppStoreVerifier} from './appStoreVerifier';
import type {PurchaseDependencies} from './dependencies';
import {createGooglePlayVerifier} from './googlePlayVerifier';

const APPLICATION_ID = 'com.saabhar.app';
const ANDROID_PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const serviceAccountKeySchema = z.object({client_email: z.string(), private_key: z.string()});

export function createPurchaseDependencies(): PurchaseDependencies {
  return {
    verifierFactories: {
      googlePlay() {
        const key = parseSetting('GOOGLE_PLAY_SERVICE_ACCOUNT_KEY', json =>
          serviceAccountKeySchema.parse(JSON.parse(json)),
        );
        return createGooglePlayVerifier(APPLICATION_ID, {
          auth: new auth.JWT({email: key.client_email, key: key.private_key, scopes: ANDROID_PUBLISHER_SCOPE}),
        });
      },
      appStore: () =>
        createAppStoreVerifier(APPLICATION_ID, {
          appId: parseSetting('APP_STORE_APP_ID', text => z.int().parse(Number(text))),
          rootCertificate: parseSetting(
            'APP_STORE_ROOT_CERTIFICATE',
            base64 => new X509Certificate(Buffer.from(base64, 'base64')).raw,
          ),
        }),
    },
  };
}
