import { dependencies } from '../../package.json';
import { getLicenceParagraphs, LICENCES } from '../../src/pages/settings/licences/licences';

test('every direct dependency is listed (run scripts/buildLicenceData.mjs if not)', () => {
  const listedNames = LICENCES.map(licence => licence.name);

  expect(Object.keys(dependencies).filter(name => !listedNames.includes(name))).toEqual([]);
});

test('every entry has the terms of its licence, including the warranty disclaimer', () => {
  const incompleteLicences = LICENCES.filter(
    licence => !/warrant/i.test(getLicenceParagraphs(licence).join(' ')),
  );

  expect(incompleteLicences).toEqual([]);
});
