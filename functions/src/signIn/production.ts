import type {SignInDependencies} from './dependencies';

export function createSignInDependencies(): SignInDependencies {
  return {deliverCode: () => Promise.reject(new Error('SMTP delivery is not configured'))};
}
