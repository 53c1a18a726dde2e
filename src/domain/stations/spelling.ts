/** Text as search compares it: lower case, without punctuation. Keeps a packed list's dividers. */
export const foldText = (text: string) =>
  text.toLowerCase().replace(/[^a-z0-9\u0900-\u0963 |\n]+ ?/g, ' ');
