export const isHindi = (text: string) => /[\u0900-\u097f]/.test(text);

/** Evens out what Hindi spells two ways: मुम्बई and मुंबई, झाँसी and झांसी, long and short vowels. */
export const foldHindi = (decomposed: string) =>
  decomposed
    .replace(/[\u093c\u200c\u200d]/g, '')
    .replace(/\u0901|[ङञणनम]\u094d(?=[क-घच-झट-ढत-धप-भ])/g, '\u0902')
    // Each long vowel directly follows its short one in Unicode.
    .replace(/[\u0908\u090a\u0940\u0942]/g, (long) => String.fromCharCode(long.charCodeAt(0) - 1));
