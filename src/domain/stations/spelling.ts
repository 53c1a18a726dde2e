import { plainText } from '../typedText';
import { foldHindi } from './hindi';
import { toDevanagari } from './transliteration';

/** Text as search compares it: lower case, no accents or punctuation. A list's dividers stay. */
export function foldText(text: string) {
  const bare = /[\u0080-\uffff]/.test(text)
    ? foldHindi(text.normalize('NFKD').replace(/[\u0300-\u036f]/g, ''))
    : text;
  return bare.toLowerCase().replace(/[^a-z0-9 |\t\n\u0900-\u0963]/g, ' ');
}

export const foldedWords = (text: string) =>
  foldText(text)
    .split(/[\s|]+/)
    .filter(Boolean);

/** Words that stand for one another in the names of stations and trains. */
const SYNONYMS = `junction jn जंक्शन जंशन जंचन जंछन जंकसन जंक्षन् चन्तिप्पु
cantonment cantt cant कैंट छावनी
road rd रोड रस्ते
central ctl
terminus terminal
new न्यू नई निउ नियू
shri sri shree
express exp एक्सप्रेस
superfast sf सुपरफास्ट
passenger pass पैसेंजर
special spl स्पेशल
delhi दिल्ली
lucknow लखनऊ
howrah हावड़ा
mumbai bombay
chennai madras
egmore एळुम्पूर्
kolkata calcutta
bengaluru bangalore
mangaluru mangalore
mysuru mysore
prayagraj allahabad
vadodara baroda
thiruvananthapuram trivandrum`;

/** Words that people add to a name which may not have them. Other scripts are transliterated. */
const FILLERS = `junction jn railway rly station stn city train express superfast mail live running status
to se जंक्शन रेलवे स्टेशन ट्रेन एक्सप्रेस से
जंशन जंचन जंछन जंकसन जंक्षन् चन्तिप्पु स्टेषन् रेयिल्वे रैल्वे रेल्वे रयिल् निलैयम् निल्दाण`;

let vocabulary: { synonyms: string[][]; fillers: string[] } | undefined;

export interface TypedWord {
  text: string;
  /** The word itself, then its synonyms. */
  spellings: string[];
  isFiller: boolean;
}

export function typedWords(typed: string): TypedWord[] {
  vocabulary ??= { synonyms: SYNONYMS.split('\n').map(foldedWords), fillers: foldedWords(FILLERS) };
  const { synonyms, fillers } = vocabulary;
  return foldedWords(toDevanagari(plainText(typed))).map((text, index) => {
    // After a name, `jun` is on its way to `junction`. Alone, it is the start of Junagadh.
    const means = (words: string[]) =>
      index > 0 && text.length > 2
        ? words.some((word) => word.startsWith(text))
        : words.includes(text);
    return {
      text,
      spellings: [text].concat(synonyms.find(means) ?? []),
      isFiller: index > 0 && means(fillers),
    };
  });
}
