import type {ReceiptDesign} from '../../domain/organization';
import type {Receipt, ReceiptSnapshot} from '../../domain/receipt';

type SnapshotOverrides = Partial<Omit<ReceiptSnapshot, 'design'>> & {design?: Partial<ReceiptDesign>};
type ReceiptOverrides = Partial<Omit<Receipt, 'snapshot'>> & {snapshot?: SnapshotOverrides};

/** Returns an issued ₹501 cash receipt that exists only in memory. */
export function buildReceipt({snapshot, ...fields}: ReceiptOverrides = {}): Receipt {
  return {
    id: 'receipt1',
    orgId: 'organization1',
    number: 'NMM-642',
    seq: 642,
    donorId: 'donor1',
    donorName: 'Anjali Deshpande',
    donorMobile: '9876543210',
    donorAddress: null,
    amountPaise: 50_100,
    purpose: 'Contribution',
    isPurposeItemized: true,
    mode: 'cash',
    reference: null,
    verifiedBy: null,
    verifiedByName: null,
    collectorUid: 'collector1',
    collectorName: 'Rohan Jadhav',
    issuedAt: Date.parse('2027-09-05T13:12:00Z'),
    eventId: 'event1',
    pendingItemId: null,
    verificationToken: '5f0c1e9a7b3d48c2a6e4f8017d92b35c',
    status: 'issued',
    cancelReason: null,
    cancelledBy: null,
    cancelledByName: null,
    cancelledAt: null,
    replaces: null,
    replacedBy: null,
    pdfPath: null,
    ...fields,
    snapshot: {
      orgName: 'Navjeevan Mitra Mandal',
      orgType: 'festival',
      addressLines: ['Sadashiv Peth, Pune 411030'],
      regNo: null,
      logoPath: null,
      eventName: null,
      ...snapshot,
      design: {
        color: 'maroon',
        title: null,
        invocation: null,
        footerNote: null,
        signaturePath: null,
        ...snapshot?.design,
      },
    },
  };
}
