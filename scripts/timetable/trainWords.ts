/**
 * Words that say what kind of train it is, in the order that they are said, each with the ways in
 * which the railway's 16-letter names cut it short.
 */
const KINDS = Object.entries({
  IRCTC: 'IRCTC',
  Ladies: 'LADIES',
  AC: 'A ?C',
  'Vande Bharat': 'VANDE ?BH\\w*|VB',
  'Amrit Bharat': 'AMRIT ?BH\\w*|AMRIT$',
  'Namo Bharat': 'NAMO ?BH\\w*( RAPID)?( RAIL)?',
  Sleeper: 'SLEEPER',
  Tejas: 'TEJAS',
  Rajdhani: 'RAJDH?A?NI?|RAJ(?= EX|$)',
  'Jan Shatabdi': 'J(AN)? ?SH?A?TA?BA?D\\w*|JAN ?SH?A?T\\w*',
  Shatabdi: 'SH?A?TA?BA?D?H?I|SHT',
  Duronto: 'DUR[AO]?NTO',
  'Garib Rath': 'G(ARIB)? ?RATH|GARIB ?R\\w*',
  'Sampark Kranti': '(S|SA?M?PA?R?K) ?K(RA?N\\w*|R|RTI)?|SA?MPA?RK',
  Humsafar: 'H[UA]?MSA?F\\w*',
  Antyodaya: 'ANTY?OD\\w*',
  'Jan Sadharan': 'JAN ?SADH\\w*',
  'Rajya Rani': 'RAJYA ?RANI',
  'Double Decker': '(DOUBLE|DBL|D) ?(DECK\\w*|DKR)|DOUBLE( D\\w*)?',
  Intercity: 'INT?E?R? ?CI?TY?|INT|I ?C',
  'Semi-fast': 'SEMI ?FAST',
  Superfast: 'SUPER ?FAST|S ?FAST|S ?F|SU[FP]',
  Fast: 'FAST',
  Weekly: 'WE*KLY',
  Link: 'LINK',
  Unreserved: 'UNRESERVED',
  MEMU: 'MEMU',
  DEMU: 'DE?MU',
  EMU: 'EMU',
  MRTS: 'MRTS',
  Mail: 'MAIL',
  Express: 'M?EX(P(R(ES*)?)?)?|E$',
  Passenger: 'PASS?[AE]?NGE?R?|PASS?R?|PGR|PSG',
  Local: 'LOCAL|SUB(URBAN)?',
  Special: 'SPL?(ECIAL)?|TOD',
}).map(([word, pattern]) => ({ word, pattern: new RegExp(`\\b(${pattern})\\b`, 'g') }));

/** Well-known names that are misspelt, or cut too short for a search to find. */
const FULL_WORDS: Record<string, string> = {
  AK: 'AUGUST KRANTI',
  AP: 'ANDHRA PRADESH',
  ARCHNA: 'ARCHANA',
  BRAHMPUTRA: 'BRAHMAPUTRA',
  CG: 'CHHATTISGARH',
  CHAMPRN: 'CHAMPARAN',
  CHATTISGARH: 'CHHATTISGARH',
  COROMANDAL: 'COROMANDEL',
  GUJRAT: 'GUJARAT',
  KARNTK: 'KARNATAKA',
  KERLA: 'KERALA',
  MANGLADWEEP: 'MANGALA LAKSHADWEEP',
  MHRST: 'MAHARASHTRA',
  NILAGIRI: 'NILGIRI',
  PORVOTR: 'POORVOTTAR',
  RJSTHN: 'RAJASTHAN',
  SAMPOORAN: 'SAMPOORNA KRANTI',
  SATYGRH: 'SATYAGRAHA',
  SHKTI: 'SHAKTI',
  SWARAN: 'SWARNA',
  SWRAN: 'SWARNA',
  SWTANTRTA: 'SWATANTRATA',
  TAMILNADU: 'TAMIL NADU',
};

/** Notes for the railway's own staff. */
const NOISE = /^(CONV|DAILY|DEPO|VIA|VISTAD?)$/;

/** Splits `KERLA S KRNTI SF` into the words for its kind, and the rest. */
export function splitKinds(words: readonly string[]) {
  let rest = words.join(' ').replace(/\B(EXP|EXPRESS|PASS)$/, ' $1');
  const kinds: string[] = [];
  for (const { word, pattern } of KINDS) {
    const without = rest.replace(pattern, '|');
    if (without !== rest) kinds.push(word);
    rest = without;
  }
  const otherWords = rest.split(/[ |]+/).filter((word) => !NOISE.test(word));
  return { kinds, otherWords: otherWords.map((word) => FULL_WORDS[word] ?? word) };
}
