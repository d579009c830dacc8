import type {Page} from 'playwright-core';
import type {ImagePickResult} from '../../src/platform/media';

/** Makes the preview's image picker return `result` without opening a file chooser. */
export function setImagePickResult(page: Page, result: ImagePickResult): Promise<void> {
  return page.evaluate(pickResult => {
    window.preview.platform.imagePicker.pickImage = async () => pickResult;
  }, result);
}
