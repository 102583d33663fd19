/** Shared, because on Hermes each `localeCompare` call builds a platform collator. */
const NAME_COLLATOR = new Intl.Collator();

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function getInitials(name: string): string {
  const firstLetters = name
    .normalize()
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? "");
  const initials = firstLetters.length > 1 ? [firstLetters[0], firstLetters.at(-1)] : firstLetters;
  return initials.join("").toUpperCase();
}

export function sortByName<TItem extends { name: string }>(items: readonly TItem[]): TItem[] {
  return [...items].sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
}

/** `text` on one line, cut to `maxLength` code points. */
export function getExcerpt(text: string, maxLength: number): string {
  const codePoints = Array.from(text.replace(/\s+/g, " "));
  return codePoints.length <= maxLength
    ? codePoints.join("")
    : `${codePoints.slice(0, maxLength - 1).join("")}…`;
}
