import Papa from 'papaparse';
import { generateFamily } from '../dev/seed/generateFamily';
import { writeFamilyWithoutTriggers } from '../dev/seed/writeFamily';
import { FAMILY_COLLECTIONS } from '../functions/src/domain/collections';
import { createFamilyIdentity } from '../test/support/factories';
import { openRoute } from './support/actions';
import { expect, test } from './support/fixtures';
import { captureSharedFile } from './support/pdf';

const sortById = (records) => records.toSorted((a, b) => (a.id < b.id ? -1 : 1));
const toExportedPhoto = ({ id, createdBy, jpegBase64 }) => ({ id, createdBy, jpegBase64 });

test('an export contains every record of the seeded family', async ({ openHome }) => {
  // Longer than the 35 days that a new phone downloads before it opens.
  const family = generateFamily({ ...createFamilyIdentity(), dayCount: 45, language: 'ja' });
  await writeFamilyWithoutTriggers(family);
  const listSeeded = (collection) =>
    (family.documents[collection] ?? []).filter(({ deleted }) => !deleted);

  const page = await openHome(family.parentIds[0]);
  await openRoute(page, 'Export');
  const getOption = (name) => page.getByRole('button', { name });
  await getOption(/^All records/).waitFor();
  await expect(page.getByText('Older records are still downloading')).toBeHidden({
    timeout: 60_000,
  });
  const exportFile = (name) => captureSharedFile(page, () => getOption(name).click());

  const archive = JSON.parse((await exportFile(/^All records/)).text);
  const photoArchive = JSON.parse((await exportFile(/^Photos/)).text);
  const collections = { ...archive.collections, ...photoArchive.collections };
  expect(archive).toMatchObject({
    formatVersion: 1,
    isComplete: true,
    family: { id: family.id },
    members: family.parentIds.map((id) => ({ id })),
  });
  for (const collection of Object.keys(FAMILY_COLLECTIONS)) {
    const seeded = listSeeded(collection);
    const expected = collection === 'photos' ? seeded.map(toExportedPhoto) : seeded;
    expect(sortById(collections[collection]), collection).toEqual(sortById(expected));
  }

  for (const [name, collection] of [
    [/^Care log/, 'careEvents'],
    [/^Chore log/, 'choreLogs'],
  ]) {
    const { text } = await exportFile(name);
    const { data, errors } = Papa.parse(text, { header: true, skipEmptyLines: true });
    expect([text[0], errors, data.length]).toEqual(['\ufeff', [], listSeeded(collection).length]);
  }
});
