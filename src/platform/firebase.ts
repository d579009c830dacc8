import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  /** The URL under which each function is served by name, without a trailing slash. */
  functionsUrl: string;
}

export interface FirebaseClients extends Pick<FirebaseSettings, 'functionsUrl'> {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}
