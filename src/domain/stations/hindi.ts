export const isHindi = (text: string) => /[\u0900-\u097f]/.test(text);

/** Evens out what Hindi spells two ways: मुम्बई and मुंबई, झाँसी and झांसी, long and short vowels. */
export const foldHindi = (decomposed: string) =>
  decomposed
    .replace(/[\u093c\u200c\u200d]/g, '')
    .replace(/\u0901|[ङञणनम]\u094d(?=[क-घच-झट-ढत-धप-भ])/g, '\u0902')
    // Each long vowel directly follows its short one in Unicode.
    .replace(/[\u0908\u090a\u0940\u0942]/g, (long) => String.fromCharCode(long.charCodeAt(0) - 1));

/** Devanagari letters, and the Latin ones that railway names use for each. */
const sounds = (table: string) =>
  new Map(
    table.split(' ').flatMap((pair) => {
      const [letters = '', latin = ''] = pair.split('=');
      return letters.split('').map((letter) => [letter, `[${latin}]{1,2}`]);
    }),
  );

const CONSONANTS = sounds(
  'कख=kcq गघ=g चछ=c जझ=jz टठतथ=t डढ=dr दध=d णनञङ=n प=p फ=pf बभ=bv म=m य=yi र=r लळ=l व=vwbo शष=s स=sc ह=h',
);
const VOWELS = sounds('अ=au आा=a इि=iey उु=uo एे=eai ऐै=aei ओोऑॉ=ou औौ=aou ऋृ=riu');
const NASAL = '\u0902';

/** Two letters at least: less would sound like a large part of any list. */
export const isPronounceable = (text: string) => /[अ-ह].*[अ-ह]/.test(text);

/** A pattern for the ways a folded Hindi word is written in English: राजधानी finds Rajdhani. */
export const soundPattern = (word: string) =>
  word.replace(/गांव/g, 'gaon').replace(/[\u0900-\u097f]/g, (letter, at: number, text: string) => {
    const consonant = CONSONANTS.get(letter);
    if (!consonant) return VOWELS.get(letter) ?? (letter === NASAL ? '[nm]?' : '');
    return `${consonant}h{0,2}${VOWELS.has(text.charAt(at + 1)) ? 'a?' : '[aeiou]?'}`;
  });
