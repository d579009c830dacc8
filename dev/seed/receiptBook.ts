import {createCanvas, Path2D} from '@napi-rs/canvas';
import {toBuffer as renderQrCode} from 'qrcode';
import {getDocumentPath, getOrganizationPath} from '../../domain/paths';
import type {OrganizationProfile} from '../../src/services/api/organizations';
import {createId} from '../../src/services/createId';
import {colors, receiptPalettes} from '../../src/theme';
import type {Backend} from '../backend';
import type {FixtureMember} from '../fixtures';

/** No bank has this handle, so scanning the QR cannot pay anyone. */
const UPI_ID = 'example@invalid';

function drawLampLogo(): Buffer {
  const {foreground, background} = receiptPalettes.maroon;
  const canvas = createCanvas(200, 200);
  const context = canvas.getContext('2d');
  context.fillStyle = foreground;
  context.fill(new Path2D('M0 100a100 100 0 1 0 200 0a100 100 0 1 0-200 0'));
  context.fillStyle = background;
  context.strokeStyle = background;
  context.lineWidth = 3;
  context.stroke(new Path2D('M11 100a89 89 0 1 0 178 0a89 89 0 1 0-178 0'));
  context.fill(new Path2D('M100 34c10 20 22 32 22 50a22 22 0 0 1-44 0c0-18 16-28 22-50'));
  context.fill(new Path2D('M42 110q58 14 116 0c-4 30-28 48-58 48s-54-18-58-48'));
  return canvas.toBuffer('image/png');
}

function drawSignature(): Buffer {
  const canvas = createCanvas(320, 120);
  const context = canvas.getContext('2d');
  context.strokeStyle = colors.receiptValue;
  context.lineWidth = 4;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(
    new Path2D('M84 24C64 4 22 30 50 52s18 48-24 34M122 16l-16 72M156 22c-14 20-30 30-42 34 16 2 18 38 42 28'),
  );
  context.stroke(
    new Path2D('M188 60c-20-8-30 30-12 24l12-22c-6 36 28 22 42-30 4-26-22 6-18 40s52 4 50-10-30 2-16 18 36-2 52-14'),
  );
  context.stroke(new Path2D('M48 108q120-14 230-8'));
  return canvas.toBuffer('image/png');
}

/** Uploads the images, and then writes the profile fields that an owner's phone writes directly. */
export async function configureReceiptBook(backend: Backend, {orgId, uid}: FixtureMember): Promise<void> {
  async function uploadImage(image: Buffer): Promise<string> {
    const path = getDocumentPath(orgId, 'media', createId());
    await backend.callFunction(uid, 'putMedia', {path, base64: image.toString('base64')});
    return path;
  }

  const profile: Partial<OrganizationProfile> = {
    logoPath: await uploadImage(drawLampLogo()),
    upiQrPath: await uploadImage(await renderQrCode(`upi://pay?pa=${UPI_ID}`, {width: 640})),
    upiId: UPI_ID,
    purposes: ['Vargani', 'Donation', 'Mahaprasad', 'Decoration'],
    receiptDesign: {
      color: 'maroon',
      title: null,
      invocation: '॥ श्री गणेशाय नमः ॥',
      footerNote: 'Thank you for your support. Aarti is at 8 pm every day.',
      signaturePath: await uploadImage(drawSignature()),
    },
  };
  await backend.firestore.doc(getOrganizationPath(orgId)).update(profile);
}
