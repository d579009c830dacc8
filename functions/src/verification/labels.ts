import type {Language} from '../../../domain/language';

const ENGLISH_LABELS = {
  issued: {title: 'Valid receipt', message: 'Check that these details match your copy.'},
  cancelled: {title: 'Cancelled receipt', message: 'The organization cancelled this receipt. It is no longer valid.'},
  notFound: {title: 'Receipt not found', message: 'Scan the QR code again, or ask the organization that issued it.'},
  organization: 'Organization',
  number: 'Receipt No.',
  date: 'Date',
  amount: 'Amount',
};

// The translations are model-labelled.
export const LABELS: Record<Language, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  hi: {
    issued: {title: 'रसीद मान्य है', message: 'यह जानकारी अपनी रसीद से मिला लें।'},
    cancelled: {title: 'रसीद रद्द है', message: 'संस्था ने यह रसीद रद्द कर दी है। यह अब मान्य नहीं है।'},
    notFound: {title: 'रसीद नहीं मिली', message: 'QR कोड फिर से स्कैन करें, या रसीद देने वाली संस्था से पूछें।'},
    organization: 'संस्था',
    number: 'रसीद क्र.',
    date: 'दिनांक',
    amount: 'राशि',
  },
  mr: {
    issued: {title: 'पावती ग्राह्य आहे', message: 'ही माहिती तुमच्या पावतीशी जुळवून पहा.'},
    cancelled: {title: 'पावती रद्द आहे', message: 'संस्थेने ही पावती रद्द केली आहे. ती आता ग्राह्य नाही.'},
    notFound: {title: 'पावती सापडली नाही', message: 'QR कोड पुन्हा स्कॅन करा, किंवा संस्थेकडे चौकशी करा.'},
    organization: 'संस्था',
    number: 'पावती क्र.',
    date: 'दिनांक',
    amount: 'रक्कम',
  },
  gu: {
    issued: {title: 'પહોંચ માન્ય છે', message: 'આ વિગતો તમારી પહોંચ સાથે સરખાવી લો.'},
    cancelled: {title: 'પહોંચ રદ છે', message: 'સંસ્થાએ આ પહોંચ રદ કરી છે. તે હવે માન્ય નથી.'},
    notFound: {title: 'પહોંચ મળી નથી', message: 'QR કોડ ફરી સ્કૅન કરો, અથવા પહોંચ આપનાર સંસ્થાને પૂછો.'},
    organization: 'સંસ્થા',
    number: 'પહોંચ નં.',
    date: 'તારીખ',
    amount: 'રકમ',
  },
};
