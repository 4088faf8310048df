import { getFolderPath, getRemovedRestrictions } from '../../../src/modules/documents/folder-tree';
import { buildFolder } from '../../factories/documents';

const FOLDERS = [
  buildFolder({ id: 'tenders', teamId: 'field' }),
  buildFolder({ id: 'drafts', parentId: 'tenders' }),
  buildFolder({ id: 'finance', teamId: 'office' }),
];

it('lists a path from the top level down', () => {
  expect(getFolderPath(FOLDERS, 'drafts').map(({ id }) => id)).toEqual(['tenders', 'drafts']);
});

it('terminates when an unsent move forms a cycle', () => {
  const folders = [
    buildFolder({ id: 'a', parentId: 'b' }),
    buildFolder({ id: 'b', parentId: 'a' }),
  ];

  expect(getFolderPath(folders, 'a').map(({ id }) => id)).toEqual(['b', 'a']);
});

it.each([
  [{ parentId: 'drafts', teamId: null }, null, ['field']],
  [{ parentId: 'drafts', teamId: null }, 'finance', ['field']],
  [{ parentId: 'drafts', teamId: null }, 'tenders', []],
  [{ parentId: 'drafts', teamId: 'field' }, null, []],
  [{ parentId: null, teamId: null }, 'finance', []],
])('moving %j to %s removes the restrictions %j', (entry, targetId, expectedTeamIds) => {
  expect(getRemovedRestrictions(FOLDERS, entry, targetId)).toEqual(expectedTeamIds);
});
