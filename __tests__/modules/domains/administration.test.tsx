import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createTeamFormSchema, getTeamChanges } from '../../../src/modules/domains/team-form';
import { buildDomain, buildMember, buildPage } from '../../factories/accounts';
import { respondWithError, withholdResponse } from '../../support/fake-api';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '../../support/render-app';

const DOMAIN = buildDomain({ role: 'admin', inviteCode: 'NORFIELD' });
const MAYA = buildMember({ role: 'admin' });
const JON = buildMember({ userId: 'jon', displayName: 'Jon Lindqvist', role: 'admin' });
const TEAM = { id: 'field', name: 'Field team', managerIds: ['jon'], memberIds: ['maya'] };

async function openAdministration(routes) {
  const app = await renderApp({
    routes: {
      'GET /domains': buildPage([DOMAIN]),
      'GET /domains/*/members': buildPage([MAYA, JON]),
      'GET /domains/*/teams': buildPage([TEAM]),
      ...routes,
    },
  });
  await openTab('More');
  await pressButton(/^Administration/);
  return app;
}

async function openMember(name, routes) {
  const app = await openAdministration(routes);
  await pressButton(/^Members and roles/);
  await pressButton(name);
  return app;
}

async function openTeams(routes) {
  const app = await openAdministration(routes);
  await pressButton(/^Teams/);
  return app;
}

describe('invite code', () => {
  it('shares the code with the name of the domain', async () => {
    const shareContent = jest.spyOn(Share, 'share').mockResolvedValue();
    await openAdministration();

    await pressButton('Share');

    expect(shareContent.mock.calls[0][0].message).toMatch(/Norfield Services.*NORFIELD$/);
  });

  it.each([
    [true, 'NEWCODE2'],
    [false, 'NORFIELD'],
  ])('when regenerating is confirmed: %s, shows %s', async (isConfirmed, expectedCode) => {
    const { services } = await openAdministration({
      'POST /domains/*/invite-code': { ...DOMAIN, inviteCode: 'NEWCODE2' },
    });
    services.showConfirmation.mockResolvedValue(isConfirmed);

    await pressButton('Get a new code');

    expect(screen.getByText(expectedCode)).toBeOnTheScreen();
  });
});

describe('members', () => {
  it('names the teams that a demoted manager will stop managing', async () => {
    await openMember(/^Jon/);

    await pressControl('radio', /^Member/);

    expect(screen.getByText('Jon Lindqvist will no longer manage Field team.')).toBeOnTheScreen();
  });

  it('does not queue a role change that is made offline', async () => {
    const { api } = await openMember(/^Jon/);
    await setOnline(false);
    await pressControl('radio', /^Manager/);
    await pressButton('Save role');

    await setOnline(true);

    expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
    expect(api.getRequests('PATCH /domains/*/members/*')).toEqual([]);
  });

  it('closes administration for an admin who has demoted themselves', async () => {
    const { api } = await openMember(/^Maya/);
    api.setRoutes({
      'PATCH /domains/*/members/maya': { ...MAYA, role: 'manager' },
      'GET /domains': buildPage([buildDomain({ role: 'manager' })]),
    });
    await pressControl('radio', /^Manager/);

    await pressButton('Save role');

    expect(screen.getByText('For admins only')).toBeOnTheScreen();
  });

  it('does not let the last admin save another role', async () => {
    await openMember(/^Maya/, { 'GET /domains/*/members': buildPage([MAYA]) });

    await pressControl('radio', /^Member/);

    expect(screen.getByRole('button', { name: 'Save role' })).toBeDisabled();
  });

  it('says what happens to open work before a removal', async () => {
    const { services } = await openMember(/^Jon/);

    await pressButton('Remove from domain');

    expect(services.showConfirmation.mock.calls[0][0].message).toContain('become unassigned');
  });

  it('lists a member as removed without waiting for the refetch', async () => {
    const { api } = await openMember(/^Jon/, { 'DELETE /domains/*/members/jon': null });
    api.setRoutes({ 'GET /domains/*/members': withholdResponse });

    await pressButton('Remove from domain');

    expect(screen.getByRole('heading', { name: 'Removed' })).toBeOnTheScreen();
  });
});

describe('teams', () => {
  it('sends only the changed field', async () => {
    const { api } = await openTeams();
    await pressButton(/^Field team/);
    await fillField('Team name', 'Installers');

    await pressButton('Save');

    expect(api.getRequests('PATCH /domains/*/teams/field')[0].body).toEqual({ name: 'Installers' });
  });

  it('sends a changed list with its previous value', () => {
    const changes = getTeamChanges({ ...TEAM, memberIds: ['jon'] }, { ...TEAM, memberIds: [] });

    expect(changes).toEqual({ memberIds: [], previousMemberIds: ['jon'] });
  });

  it('explains why a team with restricted folders cannot be deleted', async () => {
    await openTeams({ 'DELETE /domains/*/teams/field': respondWithError(409, 'team_in_use') });
    await pressButton('Actions for Field team');

    await pressButton('Delete');

    expect(screen.getByText(/Some folders are open to this team only/)).toBeOnTheScreen();
  });

  it.each([
    ['was demoted', [MAYA, { ...JON, role: 'member' }]],
    ['left', [MAYA]],
  ])('drops a manager who %s while the form was open', (_description, activeMembers) => {
    expect(createTeamFormSchema(activeMembers).parse(TEAM).managerIds).toEqual([]);
  });
});
