import { trainNumberInput } from '../inputs';
import { compactCode, plainText } from '../typedText';

export const isNumeric = (text: string) => /^\d+$/.test(compactCode(text));

/** The train number in `12 951`, `१२९५१` or `12951/Mumbai Rajdhani`. Null for none, or for two. */
export function trainNumberIn(text: string): string | null {
  if (isNumeric(text)) return trainNumberInput.safeParse(text).data ?? null;
  const [number = null, another] =
    plainText(text)
      .match(/\d+/g)
      ?.filter((digits) => digits.length === 5) ?? [];
  return another ? null : number;
}
