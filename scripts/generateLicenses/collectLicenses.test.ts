import committedLicenses from '../../assets/licenses.json';
import manifest from '../../package.json';
import { collectLicenses } from './collectLicenses';

const componentNames = committedLicenses.components.map(({ name }) => name);

test('assets/licenses.json equals the output of `npm run generate:licenses`', () => {
  expect(committedLicenses).toEqual(collectLicenses());
});

test('lists every direct dependency that is part of the built app', () => {
  const missingNames = Object.keys(manifest.dependencies).filter((name) => !componentNames.includes(name));

  expect(missingNames).toEqual(['expo-build-properties']);
});

test.each(['YAMNet', 'EfficientDet-Lite0', 'LiteRT', 'WebRTC', 'Fraunces', 'Nunito'])('lists %s', (name) => {
  expect(componentNames).toContainEqual(expect.stringMatching(`^${name}`));
});

test('includes no copyleft license', () => {
  expect(committedLicenses.components.filter(({ license }) => /GPL|MPL|EPL/.test(license))).toEqual([]);
});
