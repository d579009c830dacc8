import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share, {Social} from 'react-native-share';
import {getWhatsAppNumber} from '../../../domain/whatsApp';
import type {SharedFile, ShareResult, Sharing} from '../sharing';
import {buildFileUrl} from './fileUrl';

const ANDROID_10_API_LEVEL = 29;

// In order of preference. AndroidManifest.xml must list each package under <queries>.
const WHATSAPP_APPS = [
  {packageName: 'com.whatsapp', social: Social.Whatsapp},
  {packageName: 'com.whatsapp.w4b', social: Social.Whatsappbusiness},
] as const;

async function findWhatsAppApp(): Promise<(typeof WHATSAPP_APPS)[number] | null> {
  // On iOS, isPackageInstalled throws and shareSingle sends a PDF's path as text.
  if (Platform.OS !== 'android') {
    return null;
  }
  for (const app of WHATSAPP_APPS) {
    if ((await Share.isPackageInstalled(app.packageName)).isInstalled) {
      return app;
    }
  }
  return null;
}

async function openShareSheet({path, mime}: SharedFile, message?: string): Promise<ShareResult> {
  const {dismissedAction} = await Share.open({
    url: buildFileUrl(path),
    type: mime,
    ...(message && {message}),
    failOnCancel: false,
  });
  // On Android the library also sets dismissedAction after a share, because the chosen app returns no result.
  return dismissedAction && Platform.OS === 'ios' ? 'dismissed' : undefined;
}

export const nativeSharing: Sharing = {
  shareFile: file => openShareSheet(file),

  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  async shareToWhatsApp(file, message, mobile) {
    const app = mobile && (await findWhatsAppApp());
    if (!app) {
      // Given a file and text, WhatsApp on iOS keeps only one of them.
      return openShareSheet(file, Platform.OS === 'android' ? message : undefined);
    }
    // The library reads whatsAppNumber, but its type omits it and so rejects an inline object.
    const options = {
      social: app.social,
      url: buildFileUrl(file.path),
      type: file.mime,
      message,
      whatsAppNumber: getWhatsAppNumber(mobile),
    };
    await Share.shareSingle(options);
  },

  async saveFile(file) {
    if (Platform.OS !== 'android' || Platform.Version < ANDROID_10_API_LEVEL) {
      return openShareSheet(file);
    }
    await ReactNativeBlobUtil.MediaCollection.copyToMediaStore(
      {name: file.path.slice(file.path.lastIndexOf('/') + 1), parentFolder: '', mimeType: file.mime},
      'Download',
      file.path,
    );
    return 'downloads';
  },
};
