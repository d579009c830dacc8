import type {CallableFunction, CallableRequest} from 'firebase-functions/https';
import type {CallableInput, CallableName, CallableResponse} from '../domain/callables';
import {createFunctions} from '../functions/src/createFunctions';
import type {FunctionDependencies} from '../functions/src/dependencies';
import {createDevDependencies} from './functions/dependencies';

export interface Backend extends FunctionDependencies {
  /** Runs a callable, with its authentication and request parsing. A null `callerUid` is signed out. */
  callFunction<Name extends CallableName>(
    callerUid: string | null,
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableResponse<Name>>;
}

/** Hosts one instance of the functions in this process, on the Firestore and Auth emulators. */
export function createBackend(overrides: Partial<FunctionDependencies> = {}): Backend {
  const dependencies = {...createDevDependencies(), ...overrides};
  const functions = createFunctions(dependencies);
  return {
    ...dependencies,
    async callFunction(callerUid, name, input) {
      const callable = functions[name] as CallableFunction<unknown, Promise<CallableResponse<typeof name>>>;
      const auth =
        callerUid === null
          ? undefined
          : {uid: callerUid, token: {auth_time: Math.ceil(dependencies.clock.now().getTime() / 1000)}};
      return callable.run({auth, data: input, rawRequest: {headers: {}}} as CallableRequest);
    },
  };
}
