import {targetPaiseSchema} from '../event';
import {idSchema, nameSchema} from '../fields';
import {type CallableContracts, emptySchema, organizationRequestSchema} from './contract';

export const eventContracts = {
  startEvent: {
    request: organizationRequestSchema.extend({
      eventId: idSchema,
      name: nameSchema,
      targetPaise: targetPaiseSchema.nullable().default(null),
    }),
    response: emptySchema,
    reasons: [],
  },
} as const satisfies CallableContracts;
