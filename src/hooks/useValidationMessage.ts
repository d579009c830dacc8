import {useTranslation} from 'react-i18next';

/** Translates a schema's message key. One of zod's own messages becomes the general one. */
export function useValidationMessage(messageKey: string | undefined): string | undefined {
  const {t} = useTranslation();
  return messageKey === undefined ? undefined : t(messageKey, {defaultValue: t('validation.invalid')});
}
