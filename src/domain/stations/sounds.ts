/** Devanagari letters, and the Latin ones that railway names use for each. A later entry wins. */
const sounds = (table: string) =>
  new Map(
    table.split(' ').flatMap((pair) => {
      const [letters = '', latin = ''] = pair.split('=');
      return letters.split('').map((letter) => [letter, `[${latin}]{1,2}`]);
    }),
  );

const USUAL =
  'कख=kcq गघ=g चछ=c जझ=jz टठतथ=t डढ=dr दध=d णनञङ=n प=p फ=pf बभ=bv म=m य=yi र=r ल=l ळ=lz व=vwbo शष=s स=sc ह=h';
const CONSONANTS = sounds(USUAL);
const ROUGH = `${USUAL} चछ=cs टठतथ=td बभ=bvw म=mn य=yij`;
const ROUGH_CONSONANTS = sounds(ROUGH);
const UNVOICED_CONSONANTS = sounds(`${ROUGH} क=kcg च=csj प=pb`);

const VOWELS = sounds('अ=au आा=a इि=iey उु=uo एे=eai ऐै=aeiy ओोऑॉ=ou औौ=aouw ऋृ=riu');
const NASAL = '\u0902';
const ANY_VOWELS = '[aeiouyh ]*';

/** Two letters at least: less would sound like a large part of any list. */
export const isPronounceable = (text: string) => /[अ-ह].*[अ-ह]/.test(text);

/** English doubles consonants by rules of its own, and each pattern allows for one or two. */
const undoubled = (word: string) => word.replace(/ङ्ङ/g, 'ङ्ग').replace(/([क-ह])\u094d\1/g, '$1');

/** A pattern for the ways a folded Devanagari word is written in English: राजधानी finds Rajdhani. */
export const soundPattern = (word: string, isUnvoiced: boolean) =>
  undoubled(word)
    .replace(/गांव/g, 'gaon')
    .replace(/[\u0900-\u097f]/g, (letter, at: number, text: string) => {
      const consonant = (isUnvoiced ? UNVOICED_CONSONANTS : CONSONANTS).get(letter);
      const next = text.charAt(at + 1);
      if (consonant) return `${consonant}h{0,2}${VOWELS.has(next) ? 'a?' : '[aeiou]?'}`;
      // Kadur is ಕಡೂರು, and Madurai must not sound like Mathura.
      if (!next && letter === 'ु') return '[uo]{0,2}';
      if (!next && letter === 'ै') return 'e?[eiy]';
      return VOWELS.get(letter) ?? (letter === NASAL ? '[nm]?' : '');
    });

/** A looser pattern, of a word's consonants alone. Empty for a word with none. */
export function consonantPattern(word: string, isUnvoiced: boolean) {
  const parts = undoubled(word.replace(/[ऋृ]/g, 'र'))
    .split('')
    .flatMap((letter, at) => {
      const consonant = (isUnvoiced ? UNVOICED_CONSONANTS : ROUGH_CONSONANTS).get(letter);
      if (!consonant) return letter === NASAL ? '[nm]?' : [];
      // Inside a word, English spellings drop these as freely as vowels.
      if (at > 0 && 'यह'.includes(letter)) return [];
      return at > 0 && letter === 'व' ? `(?:[vwb]${ANY_VOWELS})?` : consonant + ANY_VOWELS;
    });
  const start = parts.length > 0 && /^[अ-औ]/.test(word) ? '[aeiouy][aeiouyh]*' : '';
  return start + parts.join('');
}
