import { describe, expect, it } from 'vitest';
import { findReviewerIds } from '../../src/modules/members/reviewers.js';
import { createMember, createTeam } from '../factories/members.js';

async function createPeople() {
  const admin = await createMember({ role: 'admin' });
  const { domain } = admin;
  const teamManager = await createMember({ domain, role: 'manager' });
  const teamMember = await createMember({ domain });
  await createTeam({ domain, managers: [teamManager], members: [teamMember] });
  return {
    admin,
    teamManager,
    teamMember,
    otherManager: await createMember({ domain, role: 'manager' }),
    memberWithoutTeam: await createMember({ domain }),
  };
}

describe('findReviewerIds', () => {
  it.each([
    ['teamMember', ['admin', 'teamManager']],
    ['memberWithoutTeam', ['admin', 'teamManager', 'otherManager']],
    ['teamManager', ['admin', 'otherManager']],
    ['admin', ['teamManager', 'otherManager']],
  ])('gives %s the reviewers %j', async (personName, expectedNames) => {
    const people = await createPeople();

    const reviewerIds = await findReviewerIds(people.admin.domainId, people[personName].userId);

    expect(reviewerIds.sort()).toEqual(expectedNames.map((name) => people[name].userId).sort());
  });

  it('replaces a disabled team manager with the other managers', async () => {
    const { admin, teamManager, teamMember, otherManager } = await createPeople();
    await teamManager.user.update({ disabledAt: new Date() });

    const reviewerIds = await findReviewerIds(admin.domainId, teamMember.userId);

    expect(reviewerIds.sort()).toEqual([admin.userId, otherManager.userId].sort());
  });
});
