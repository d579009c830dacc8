import {customAlphabet} from 'nanoid/non-secure';

/** Returns a document id. Ids need to be unique, not secret, and Hermes has no `crypto.getRandomValues`. */
export const createId: () => string = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  20,
);
