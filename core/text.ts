/** What stands in for a value that the forecast lacks. */
export const MISSING = '–';

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function sentenceCase(text: string): string {
  return capitalized(text.toLowerCase());
}

/** "a", "a and b", "a, b and c". */
export function listed(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present, by default with a bullet. */
export function joined(
  parts: readonly (string | false | null | undefined)[],
  separator = ' • ',
): string {
  return parts.filter(Boolean).join(separator);
}
