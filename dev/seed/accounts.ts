import {z} from 'zod';
import type {CallableInput} from '../../domain/callables';
import {convertToE164} from '../../domain/mobileNumber';
import type {Backend} from '../backend';
import type {FixtureMember} from '../fixtures';
import type {TestLogin} from './testLogins';

type Login = TestLogin & {email?: string};

const deliverySchema = z.object({codes: z.tuple([z.string()])});
const tokenClaimsSchema = z.object({uid: z.string()});

/** A login with an e-mail is a personal account; one without is a collector account. */
export function addEmail(login: TestLogin): Login {
  return {...login, email: `${login.mobile}@example.com`};
}

/** Returns the account's uid. */
async function signIn(backend: Backend, {mobile, email}: Login): Promise<string> {
  const phone = convertToE164(mobile);
  const {codes} = deliverySchema.parse(await backend.callFunction(null, 'requestCode', {phone, email}));
  const {token} = await backend.callFunction(null, 'verifyCode', {phone, code: codes[0]});
  const [, encodedClaims = ''] = token.split('.');
  return tokenClaimsSchema.parse(JSON.parse(Buffer.from(encodedClaims, 'base64url').toString())).uid;
}

export async function signUpOwner(
  backend: Backend,
  login: TestLogin,
  details: Omit<CallableInput<'createOrganization'>, 'ownerName' | 'language'>,
): Promise<FixtureMember> {
  const uid = await signIn(backend, addEmail(login));
  const {orgId} = await backend.callFunction(uid, 'createOrganization', {
    ...details,
    ownerName: login.name,
    language: 'en',
  });
  return {orgId, uid};
}

export async function inviteMember(
  backend: Backend,
  owner: FixtureMember,
  {name, mobile, email}: Login,
): Promise<void> {
  await backend.callFunction(owner.uid, 'inviteMember', {
    orgId: owner.orgId,
    name,
    phone: convertToE164(mobile),
    email,
  });
}

export async function joinOrganization(backend: Backend, owner: FixtureMember, login: Login): Promise<FixtureMember> {
  const {orgId} = owner;
  await inviteMember(backend, owner, login);
  const uid = await signIn(backend, login);
  await backend.callFunction(uid, 'acceptInvite', {orgId});
  return {orgId, uid};
}
