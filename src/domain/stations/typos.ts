/** A shorter word is one letter away from too many others, and a number from a different train. */
export const mayHaveTypo = (word: string) => word.length >= 4 && !/\d/.test(word);

const swapped = (word: string, at: number) =>
  word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2);

/** A pattern for the word with one letter wrong, extra, missing, or swapped with the next. */
export function typoPattern(word: string) {
  const variants = word
    .split('')
    .flatMap((_, at) => [
      `${word.slice(0, at)}[^|\\t]?${word.slice(at + 1)}`,
      `${word.slice(0, at)}[^|\\t]${word.slice(at)}`,
      swapped(word, at),
    ]);
  return `(?:${variants.join('|')})`;
}

/** One typo leaves half of the word whole, or swaps the middle pair: a match has one of these. */
export function typoClues(word: string) {
  const middle = word.length >> 1;
  return [` ${word.slice(0, middle)}`, word.slice(middle), swapped(word, middle - 1)];
}
