import type {Language} from '../../../domain/language';
import {formatMobileNumber} from '../../../domain/mobileNumber';
import {CODE_LIFETIME_MINUTES} from '../../../domain/signInCode';
import type {CodeDelivery} from './dependencies';

interface EmailTexts {
  subject: string;
  signIn(mobile: string): string;
  emailChange(mobile: string): string;
  collectorSignIn(collector: string): string;
  footer: string;
}

const TEXTS: Record<Language, EmailTexts> = {
  en: {
    subject: 'Saabhar code',
    signIn: mobile => `Use this code to sign in to Saabhar with ${mobile}. Do not share it with anyone.`,
    emailChange: mobile => `Use this code to make this the e-mail of the Saabhar account ${mobile}.`,
    collectorSignIn: collector => `Your collector ${collector} wants to sign in. Give this code only to them.`,
    footer: `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not expect it, ignore this e-mail.`,
  },
  hi: {
    subject: 'साभार कोड',
    signIn: mobile => `${mobile} से साभार में साइन इन करने के लिए यह कोड लिखें। इसे किसी को न बताएँ।`,
    emailChange: mobile => `इस ई-मेल को साभार खाते ${mobile} से जोड़ने के लिए यह कोड लिखें।`,
    collectorSignIn: collector => `आपके कार्यकर्ता ${collector} को साइन इन करना है। यह कोड सिर्फ़ उन्हीं को दें।`,
    footer: `कोड ${CODE_LIFETIME_MINUTES} मिनट तक, एक ही बार चलेगा। अगर यह माँगा नहीं गया था, तो इस ई-मेल को अनदेखा करें।`,
  },
  mr: {
    subject: 'साभार कोड',
    signIn: mobile => `${mobile} या नंबरने साभारमध्ये साइन इन करण्यासाठी हा कोड वापरा. तो कोणालाही सांगू नका.`,
    emailChange: mobile => `हा ई-मेल ${mobile} या साभार खात्याला जोडण्यासाठी हा कोड वापरा.`,
    collectorSignIn: collector => `तुमचे कार्यकर्ते ${collector} यांना साइन इन करायचे आहे. हा कोड फक्त त्यांनाच द्या.`,
    footer: `कोड ${CODE_LIFETIME_MINUTES} मिनिटे, एकदाच चालेल. तो मागवला नसेल, तर या ई-मेलकडे दुर्लक्ष करा.`,
  },
  gu: {
    subject: 'સાભાર કોડ',
    signIn: mobile => `${mobile} થી સાભારમાં સાઇન ઇન કરવા આ કોડ વાપરો. તે કોઈને કહેશો નહીં.`,
    emailChange: mobile => `આ ઈ-મેલને સાભાર ખાતા ${mobile} સાથે જોડવા આ કોડ વાપરો.`,
    collectorSignIn: collector => `તમારા કાર્યકર ${collector} ને સાઇન ઇન કરવું છે. આ કોડ ફક્ત તેમને જ આપો.`,
    footer: `કોડ ${CODE_LIFETIME_MINUTES} મિનિટ સુધી, એક જ વાર ચાલશે. તે મંગાવ્યો ન હોય, તો આ ઈ-મેલને અવગણો.`,
  },
};

/** The e-mail is plain text, so a collector's name cannot add markup to it. */
export function renderCodeEmail({language, purpose, phone, code}: CodeDelivery): {subject: string; text: string} {
  const texts = TEXTS[language];
  const mobile = formatMobileNumber(phone);
  const introduction =
    purpose.type === 'collectorSignIn'
      ? texts.collectorSignIn(`${purpose.collectorName} (${mobile})`)
      : texts[purpose.type](mobile);
  return {subject: `${texts.subject}: ${code}`, text: [introduction, code, texts.footer].join('\n\n')};
}
