import type {FirebaseClients} from '../../platform/firebase';
import type {MediaStore} from '../../platform/media';

export function createFunctionMediaStore(_firebase: FirebaseClients): MediaStore {
  const reject = (): Promise<never> => Promise.reject(new Error('The media functions do not exist'));
  return {put: reject, getUrl: reject, remove: reject};
}
