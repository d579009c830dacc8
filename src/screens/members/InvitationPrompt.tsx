import {useTranslation} from 'react-i18next';
import type {Member} from '../../../domain/member';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {Text} from '../../components/ui';
import {useOrganization} from '../../hooks/useOrganization';
import {colors} from '../../theme';
import {WhatsAppButton} from './WhatsAppButton';

const PLAY_STORE_URL = 'https://play.google.com/store/apps/details?id=com.saabhar.app';

/** The server notifies nobody of an invite, so the owner sends the instructions. They contain no secret. */
export function InvitationPrompt({member, phone}: {member: Member; phone: string}): React.JSX.Element {
  const {t} = useTranslation();
  const {organization} = useOrganization();
  const {name, email, accountKind} = member;
  const mobile = formatMobileNumber(phone);
  const message = [
    t('members.invitation.greeting', {name, orgName: organization.name}),
    t('members.invitation.install', {url: PLAY_STORE_URL}),
    email
      ? t('members.invitation.personalSteps', {mobile, email, label: t('signIn.useOwnEmail')})
      : t('members.invitation.collectorSteps', {mobile, label: t('signIn.haveCode')}),
  ].join('\n\n');

  return (
    <>
      <Text color={colors.label}>{t(`members.invitation.prompts.${accountKind}`)}</Text>
      <WhatsAppButton label={t('members.invitation.share')} phone={phone} message={message} />
    </>
  );
}
