/** In code points. Twenty titles of this length fit in one control message. */
export const MAX_TITLE_LENGTH = 200;
const DEFAULT_TITLE = 'My sound';

/** Returns one line of at most `MAX_TITLE_LENGTH` code points, which is empty if `text` is blank. */
export function normalizeTitle(text: string): string {
  const singleLine = text.replace(/[\s\u0000-\u001f]+/g, ' ').trim();
  return [...singleLine].slice(0, MAX_TITLE_LENGTH).join('').trim();
}

/** Derives a title that is not in `existingTitles` from `fileName`, by appending a number if necessary. */
export function createUniqueTitle(fileName: string, existingTitles: string[]): string {
  const baseTitle =
    normalizeTitle(fileName.replace(/\.[a-z0-9][a-z][a-z0-9]{1,2}$|\.m4[abr]$/i, '')) || DEFAULT_TITLE;
  let title = baseTitle;
  for (let copyNumber = 2; existingTitles.includes(title); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    title = [...baseTitle].slice(0, MAX_TITLE_LENGTH - suffix.length).join('') + suffix;
  }
  return title;
}
