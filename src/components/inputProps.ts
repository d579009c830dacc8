import type {TextFieldProps} from './ui';

export const MOBILE_INPUT_PROPS = {prefix: '+91', keyboardType: 'phone-pad'} satisfies Partial<TextFieldProps>;

export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;
