import type {Language} from '../../../domain/language';
import type {OrganizationType} from '../../../domain/organization';

// The translations are model-labelled.
const PURPOSE_NAMES = {
  annadan: {en: 'Annadan', hi: 'अन्नदान', mr: 'अन्नदान', gu: 'અન્નદાન'},
  buildingFund: {en: 'Building fund', hi: 'भवन निधि', mr: 'इमारत निधी', gu: 'મકાન ફંડ'},
  contribution: {en: 'Contribution', hi: 'चंदा', mr: 'वर्गणी', gu: 'ફાળો'},
  corpusFund: {en: 'Corpus fund', hi: 'स्थायी निधि', mr: 'कायम निधी', gu: 'કાયમી ફંડ'},
  decoration: {en: 'Decoration', hi: 'सजावट', mr: 'सजावट', gu: 'સજાવટ'},
  donation: {en: 'Donation', hi: 'दान', mr: 'देणगी', gu: 'દાન'},
  fees: {en: 'Fees', hi: 'शुल्क', mr: 'शुल्क', gu: 'ફી'},
  festivalFund: {en: 'Festival fund', hi: 'उत्सव निधि', mr: 'उत्सव निधी', gu: 'ઉત્સવ ફંડ'},
  mahaprasad: {en: 'Mahaprasad', hi: 'भंडारा', mr: 'महाप्रसाद', gu: 'મહાપ્રસાદ'},
  maintenance: {en: 'Maintenance', hi: 'मेंटेनेंस', mr: 'मेंटेनन्स', gu: 'મેન્ટેનન્સ'},
  membership: {en: 'Membership fee', hi: 'सदस्यता शुल्क', mr: 'सभासद वर्गणी', gu: 'સભ્ય ફી'},
  puja: {en: 'Puja', hi: 'पूजा', mr: 'पूजा', gu: 'પૂજા'},
  registration: {en: 'Registration', hi: 'पंजीकरण', mr: 'नोंदणी', gu: 'નોંધણી'},
  repairFund: {en: 'Repair fund', hi: 'मरम्मत निधि', mr: 'दुरुस्ती निधी', gu: 'સમારકામ ફંડ'},
  sponsorship: {en: 'Sponsorship', hi: 'प्रायोजन', mr: 'प्रायोजकत्व', gu: 'સ્પોન્સરશિપ'},
} satisfies Record<string, Record<Language, string>>;

const PURPOSES_BY_TYPE: Record<OrganizationType, (keyof typeof PURPOSE_NAMES)[]> = {
  festival: ['contribution', 'donation', 'mahaprasad', 'decoration'],
  trust: ['donation', 'corpusFund', 'buildingFund'],
  temple: ['donation', 'puja', 'annadan', 'buildingFund'],
  ngo: ['donation', 'membership', 'corpusFund'],
  housingSociety: ['maintenance', 'repairFund', 'festivalFund'],
  club: ['membership', 'registration', 'donation'],
  education: ['fees', 'donation', 'buildingFund'],
  eventOrganizer: ['registration', 'sponsorship', 'donation'],
  other: ['donation', 'membership'],
};

export function getDefaultPurposes(type: OrganizationType, language: Language): string[] {
  return PURPOSES_BY_TYPE[type].map(key => PURPOSE_NAMES[key][language]);
}
