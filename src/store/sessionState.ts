import {z} from 'zod';
import {accountSchema} from '../../domain/account';
import {languageSchema} from '../../domain/language';
import {type Member, memberSchema} from '../../domain/member';

const openedOrganizationSchema = memberSchema.pick({orgId: true, orgName: true});
export type OpenedOrganization = z.infer<typeof openedOrganizationSchema>;

const sessionUserSchema = z.object({
  uid: z.string(),
  account: accountSchema.nullable(),
  /** Null until the server has answered once. */
  memberships: z.array(memberSchema).nullable(),
  selectedOrgId: z.string().nullable(),
  /** The organizations that can have a workspace on this phone. */
  openedOrganizations: z.array(openedOrganizationSchema),
  /** True once Firebase has ended the session without the user signing out. */
  isRevoked: z.boolean(),
});
export type SessionUser = z.infer<typeof sessionUserSchema>;

export const storedSessionSchema = z.object({language: languageSchema, user: sessionUserSchema.nullable()});

export interface SessionState extends z.infer<typeof storedSessionSchema> {
  isRestored: boolean;
  listenerError: unknown;
}

export type SessionStage =
  | {type: 'restoring' | 'signedOut' | 'loadingMemberships' | 'invited' | 'onboarding'}
  | {type: 'accessEnded'; organization: OpenedOrganization}
  | {type: 'active'; member: Member};

export function getMemberships(user: SessionUser | null, status: Member['status']): Member[] {
  return user?.memberships?.filter(member => member.status === status) ?? [];
}

/** Decides which part of the app the user sees. */
export function getSessionStage({isRestored, user}: SessionState): SessionStage {
  if (!isRestored) {
    return {type: 'restoring'};
  }
  if (!user) {
    return {type: 'signedOut'};
  }
  const activeMemberships = user.isRevoked ? [] : getMemberships(user, 'active');
  const endedOrganization = user.openedOrganizations.find(
    ({orgId}) => !activeMemberships.some(member => member.orgId === orgId),
  );
  if (endedOrganization) {
    return {type: 'accessEnded', organization: endedOrganization};
  }
  if (user.isRevoked) {
    return {type: 'signedOut'};
  }
  if (!user.memberships) {
    return {type: 'loadingMemberships'};
  }
  const member = activeMemberships.find(({orgId}) => orgId === user.selectedOrgId) ?? activeMemberships[0];
  if (member) {
    return {type: 'active', member};
  }
  return {type: user.memberships.some(({status}) => status === 'invited') ? 'invited' : 'onboarding'};
}
