/** Bengali to Malayalam. Unicode lays out each of these scripts as it does Devanagari. */
const OTHER_INDIC = /[\u0980-\u0d7f]/g;
const DEVANAGARI_START = 0x900;
const BLOCK_SIZE = 0x80;

/** The letters that stand elsewhere in their block, or sound unlike their Devanagari place. */
const SPECIAL_LETTERS: [RegExp, string][] = [
  // Bengali, Assamese and Odia
  [/ও(?:য\u09bc|\u09df)|[ৱୱ]/g, 'व'],
  [/ৎ/g, 'त्'],
  [/ৰ/g, 'र'],
  [/ୟ/g, 'य'],
  // Gurmukhi: the nasal sign, and the one that doubles a consonant
  [/\u0a70/g, '\u0902'],
  [/\u0a71/g, ''],
  // Tamil and Malayalam
  [/ஃப/g, 'फ'],
  [/റ്റ/g, 'ट'],
  [/[ൺൻ]/g, 'न्'],
  [/ർ/g, 'र्'],
  [/[ൽൾ]/g, 'ल्'],
];

/** The southern short vowels and extra consonants, each before the nearest that Hindi writes. */
const NEAREST_IN_HINDI = 'ऎएऒओ\u0946\u0947\u094a\u094b\u0929न\u0931र\u0934ळ';

/** Any Indian script as Devanagari, letter for letter: ಮೈಸೂರು gives मैसूरु. */
export function toDevanagari(text: string) {
  if (text.search(OTHER_INDIC) < 0) return text;
  return SPECIAL_LETTERS.reduce(
    (done, [letters, devanagari]) => done.replace(letters, devanagari),
    text.normalize('NFC'),
  ).replace(OTHER_INDIC, (letter) => {
    const twin = String.fromCharCode(DEVANAGARI_START + (letter.charCodeAt(0) % BLOCK_SIZE));
    const at = NEAREST_IN_HINDI.indexOf(twin);
    return at % 2 === 0 ? NEAREST_IN_HINDI.charAt(at + 1) : twin;
  });
}

/** Tamil and Malayalam write k for g, t for d, p for b, and ch for s and j. */
export const lacksVoicing = (text: string) => /[\u0b80-\u0bff\u0d00-\u0d7f]/.test(text);
