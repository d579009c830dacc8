import {z} from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 5;

export const codeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);
