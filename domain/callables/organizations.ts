import {z} from 'zod';
import {nameSchema} from '../fields';
import {languageSchema} from '../language';
import {organizationDetailsSchema} from '../organization';
import type {CallableContracts} from './contract';

export const organizationContracts = {
  createOrganization: {
    request: organizationDetailsSchema.extend({ownerName: nameSchema, language: languageSchema}),
    response: z.object({orgId: z.string()}),
    reasons: ['PERSONAL_ACCOUNT_REQUIRED'],
  },
} as const satisfies CallableContracts;
