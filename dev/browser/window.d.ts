import type {PlatformServices} from '../../src/platform/services';
import type {FakeBilling} from '../../test/fakes/billing';

declare global {
  interface Window {
    /** Lets a script or the browser console sign in and change a stand-in's behaviour. */
    preview: {
      platform: PlatformServices & {billing: FakeBilling};
      signInAsUser(uid: string): Promise<void>;
      unmountApp(): void;
    };
  }
}
