import {
  isSameName,
  mergePendingUploads,
  restoreExtension,
} from '../../../src/modules/documents/entry-names';
import { buildDocument } from '../../factories/documents';

function buildUpload(id, syncState) {
  return buildDocument({ id, storageKey: `local-${id}`, syncState });
}

it.each([
  ['Plan.pdf', 'plan.PDF', true],
  ['caf\u00e9', 'cafe\u0301', true],
  ['café', 'cafe', false],
])('compares %s with %s as %s', (left, right, isMatch) => {
  expect(isSameName(left, right)).toBe(isMatch);
});

it.each([
  ['Site plan', 'Site plan.pdf'],
  ['plan v1.2', 'plan v1.2.pdf'],
  ['plan.txt', 'plan.txt'],
])('renames plan.pdf with the typed name %s to %s', (typedName, expectedName) => {
  expect(restoreExtension(typedName, 'plan.pdf')).toBe(expectedName);
});

it('shows only the first of two pending uploads to one document', () => {
  const uploads = [buildUpload('first', 'pending'), buildUpload('second', 'pending')];

  expect(mergePendingUploads([buildDocument(), ...uploads], uploads)).toMatchObject([
    { id: 'first' },
  ]);
});

it('keeps the document beside a rejected upload with its name', () => {
  const uploads = [buildUpload('upload', 'rejected')];

  expect(mergePendingUploads([buildDocument(), ...uploads], uploads)).toMatchObject([
    { id: 'document-1' },
    { id: 'upload' },
  ]);
});
