import {type Organization, organizationSchema} from '../../../domain/organization';
import {getOrganizationPath} from '../../../domain/paths';
import type {FirebaseClients} from '../../platform/firebase';
import {updateDocument} from './documents';
import {type LiveSource, watchDocument} from './liveSource';

/** The fields that the rules let an owner write. */
export type OrganizationProfile = Pick<
  Organization,
  | 'name'
  | 'type'
  | 'addressLines'
  | 'regNo'
  | 'logoPath'
  | 'upiQrPath'
  | 'upiId'
  | 'receiptPrefix'
  | 'receiptDesign'
  | 'purposes'
  | 'language'
>;

export function watchOrganization(firebase: FirebaseClients, orgId: string): LiveSource<Organization | null> {
  return watchDocument(firebase, getOrganizationPath(orgId), organizationSchema);
}

export function updateOrganization(
  firebase: FirebaseClients,
  orgId: string,
  fields: Partial<OrganizationProfile>,
): Promise<void> {
  return updateDocument(firebase, getOrganizationPath(orgId), fields);
}
