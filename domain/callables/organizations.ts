import {z} from 'zod';
import {idSchema, nameSchema} from '../fields';
import {languageSchema} from '../language';
import {organizationDetailsSchema} from '../organization';
import {type CallableContracts, emptySchema, organizationRequestSchema} from './contract';

export const organizationContracts = {
  createOrganization: {
    request: organizationDetailsSchema.extend({
      ownerName: nameSchema,
      language: languageSchema,
      logoBase64: z.string().nullish(),
      /** Repeating a request id returns the organization that it created. */
      requestId: idSchema.nullish(),
    }),
    response: z.object({orgId: z.string()}),
    reasons: ['PERSONAL_ACCOUNT_REQUIRED', 'MEDIA_TOO_LARGE', 'MEDIA_NOT_AN_IMAGE'],
  },
  syncOrganizationName: {request: organizationRequestSchema, response: emptySchema, reasons: []},
} as const satisfies CallableContracts;
