import type {TextFieldProps} from './ui';

export const MOBILE_INPUT_PROPS = {
  prefix: '+91',
  keyboardType: 'phone-pad',
  autoComplete: 'off',
} satisfies Partial<TextFieldProps>;

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

/** For a person's name. Autocorrect would replace it with a dictionary word, and autofill with the user's own. */
export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;
