import type {Organization} from './organization';
import type {ReceiptSnapshot} from './receipt';

export function buildReceiptSnapshot(organization: Organization, eventName: string | null): ReceiptSnapshot {
  return {
    orgName: organization.name,
    orgType: organization.type,
    addressLines: organization.addressLines,
    regNo: organization.regNo,
    logoPath: organization.logoPath,
    design: organization.receiptDesign,
    eventName,
  };
}
