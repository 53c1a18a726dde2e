/** The railway's abbreviations, as the station list writes them. */
const SPELLINGS: [RegExp, string][] = [
  [/\b(Junction|Jn)\b\.?/g, 'Jn'],
  [/\b(Cantonment|Cantt?)\b\.?/g, 'Cantt'],
  [/ Rd\b\.?/g, ' Road'],
  [/ Crt\b/g, ' Court'],
  [/ Cty\b/g, ' City'],
  [/ Ngr\b/g, ' Nagar'],
  [/[ (]+(P\.? ?H|Halt|Hlt|H)[.)]*$/i, ' Halt'],
];
const MAX_NAME_CHARS = 60;

/** Letters that the packed file can hold, and that no page or log takes for anything but text. */
export const plainName = (name: string) =>
  name
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[‘’]/g, "'")
    .replace(/[^A-Za-z0-9.'()&/-]+/g, ' ')
    .slice(0, MAX_NAME_CHARS)
    .trim();

/** A word with no vowel is an abbreviation, and keeps its capitals. */
export const titleCase = (text: string) =>
  text
    .toUpperCase()
    .replace(/[A-Z']+/g, (word) =>
      /[AEIOUY]|^(JN|RD|ST|DR|PT|CRT|NGR)$/.test(word)
        ? word[0] + word.slice(1).toLowerCase()
        : word,
    );

/** `AMB  ANDAURA JN.` as `Amb Andaura Jn`. */
export const readableStationName = (name: string) =>
  SPELLINGS.reduce(
    (text, [pattern, spelling]) => text.replace(pattern, spelling),
    titleCase(plainName(name)),
  );
