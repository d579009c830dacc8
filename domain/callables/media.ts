import {z} from 'zod';
import {mediaPathSchema} from '../media';
import {type CallableContracts, emptySchema} from './contract';

const mediaRequestSchema = z.object({path: mediaPathSchema});

export const mediaContracts = {
  putMedia: {
    // The server reads the type from the content's magic bytes.
    request: mediaRequestSchema.extend({base64: z.string()}),
    response: emptySchema,
    reasons: [
      'MEDIA_TOO_LARGE',
      'MEDIA_NOT_AN_IMAGE',
      'MEDIA_NOT_A_PDF',
      'MEDIA_ALREADY_STORED',
      'MEDIA_RECEIPT_CANCELLED',
    ],
  },
  signMediaUrl: {
    request: mediaRequestSchema,
    // The query string of the `media` HTTP function.
    response: z.object({query: z.string()}),
    reasons: ['MEDIA_NOT_FOUND'],
  },
  removeMedia: {request: mediaRequestSchema, response: emptySchema, reasons: ['MEDIA_IN_USE']},
} as const satisfies CallableContracts;
