import type {z} from 'zod';
import {organizationSchema, receiptDesignInputSchema, receiptPrefixSchema} from '../../../domain/organization';

export const designFormSchema = organizationSchema
  .pick({logoPath: true})
  .extend({receiptPrefix: receiptPrefixSchema, receiptDesign: receiptDesignInputSchema});

export type DesignInput = z.input<typeof designFormSchema>;
export type DesignOutput = z.output<typeof designFormSchema>;
