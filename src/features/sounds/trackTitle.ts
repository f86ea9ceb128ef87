/** In code points. Twenty titles of this length fit in one control message. */
export const MAX_TITLE_LENGTH = 200;
const DEFAULT_TITLE = 'My sound';
const AUDIO_EXTENSION_PATTERN = /\.(aac|aiff?|amr|caf|flac|m4[abr]|mp[34]|og[ag]|opus|wav)$/i;

/** Returns one line of at most `MAX_TITLE_LENGTH` code points, which is empty if `text` is blank. */
export function normalizeTitle(text: string): string {
  const singleLine = text.replace(/[\s\u0000-\u001f]+/g, ' ').trim();
  return [...singleLine].slice(0, MAX_TITLE_LENGTH).join('').trim();
}

/** Derives a title that is not in `existingTitles` from `fileName`, by appending a number if necessary. */
export function createUniqueTitle(fileName: string, existingTitles: string[]): string {
  const baseTitle = normalizeTitle(fileName.replace(AUDIO_EXTENSION_PATTERN, '')) || DEFAULT_TITLE;
  let title = baseTitle;
  for (let copyNumber = 2; existingTitles.includes(title); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    title = [...baseTitle].slice(0, MAX_TITLE_LENGTH - suffix.length).join('') + suffix;
  }
  return title;
}
