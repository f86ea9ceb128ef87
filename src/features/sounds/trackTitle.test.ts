import fc from 'fast-check';

import { createUniqueTitle, MAX_TITLE_LENGTH } from './trackTitle';

test.each([
  ['Twinkle Twinkle.MP3', 'Twinkle Twinkle'],
  ['Track #1 at 100%.m4a', 'Track #1 at 100%'],
  ['Bébé 👩‍🍼.flac', 'Bébé 👩‍🍼'],
  ['Mr.Fox', 'Mr.Fox'],
  ['two\nlines .wav', 'two lines'],
  ['.mp3', 'My sound'],
  [`${'x'.repeat(200)}.aac`, 'x'.repeat(200)],
])('derives a title from %p', (fileName, expectedTitle) => {
  expect(createUniqueTitle(fileName, [])).toBe(expectedTitle);
});

test('gives 20 files of one name distinct, well-formed titles within MAX_TITLE_LENGTH', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 255, size: 'max' }), (fileName) => {
      const titles: string[] = [];
      while (titles.length < 20) titles.push(createUniqueTitle(fileName, titles));

      expect(new Set(titles).size).toBe(20);
      for (const title of titles)
        expect(title).toMatch(new RegExp(`^\\P{Surrogate}{1,${MAX_TITLE_LENGTH}}$`, 'u'));
    }),
    { seed: 5 },
  );
});
