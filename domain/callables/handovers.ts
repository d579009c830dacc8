import {handoverAmountSchema} from '../cashBalance';
import {idSchema, optionalNoteSchema} from '../fields';
import {type CallableContracts, emptySchema, organizationRequestSchema} from './contract';

const handoverRequestSchema = organizationRequestSchema.extend({handoverId: idSchema});

export const handoverContracts = {
  recordHandover: {
    request: handoverRequestSchema.extend({
      collectorUid: idSchema,
      amountPaise: handoverAmountSchema,
      note: optionalNoteSchema,
    }),
    response: emptySchema,
    reasons: ['HANDOVER_CONFLICT', 'HANDOVER_EXCEEDS_BALANCE'],
  },
  voidHandover: {request: handoverRequestSchema, response: emptySchema, reasons: ['HANDOVER_NOT_FOUND']},
} as const satisfies CallableContracts;
