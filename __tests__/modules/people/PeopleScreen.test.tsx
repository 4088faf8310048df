import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildMember, buildPage } from '../../factories/accounts';
import { respondWithTimeout } from '../../support/fake-api';
import { fillField, openTab, pressButton, pressControl, renderApp } from '../../support/render-app';

async function openPeople(routes) {
  await renderApp({
    routes: {
      'GET /domains/*/members': buildPage([
        buildMember({
          userId: 'tomas',
          displayName: 'Tomás Silva',
          email: 'ts?cc=x@worklane.test',
        }),
        buildMember({ role: 'manager' }),
        buildMember({ userId: 'ewa', displayName: 'Ewa Wójcik', active: false }),
      ]),
      'GET /domains/*/teams': buildPage([
        { id: 'field', name: 'Field', managerIds: [], memberIds: ['tomas'] },
      ]),
      ...routes,
    },
  });
  await openTab('More');
  await pressButton(/^People/);
}

function getListedNames() {
  return screen.getAllByText(/Okafor|Silva|Wójcik/).map((text) => text.props.children);
}

it('lists current members by name', async () => {
  await openPeople();

  expect(getListedNames()).toEqual(['Maya Okafor', 'Tomás Silva']);
});

it.each([
  ['silva tomas', 'Tomás Silva'],
  ['field', 'Tomás Silva'],
  ['manager', 'Maya Okafor'],
])('a search for "%s" finds only %s', async (searchText, expectedName) => {
  await openPeople();

  await fillField('Search name, role or team', searchText);

  expect(getListedNames()).toEqual([expectedName]);
});

it('filters by team', async () => {
  await openPeople();

  await pressControl('radio', 'Field');

  expect(getListedNames()).toEqual(['Tomás Silva']);
});

it('opens the mail app with the address encoded', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openPeople();

  await pressButton('E-mail Tomás Silva');

  expect(openUrl).toHaveBeenCalledWith('mailto:ts%3Fcc%3Dx@worklane.test');
});

it("starts a task for a person from that person's profile", async () => {
  await openPeople();
  await pressButton(/^Tomás Silva/);

  await pressButton('Assign task');

  expect(screen.getByRole('button', { name: 'Assignee, Tomás Silva' })).toBeOnTheScreen();
});

it("lists a team's people from a profile", async () => {
  await openPeople();
  await pressButton(/^Tomás Silva/);

  await pressButton(/^Field/);

  expect(screen.getByRole('radio', { name: 'Field' })).toBeChecked();
});

it('says when the directory has never been saved', async () => {
  await openPeople({ 'GET /domains/*/members': respondWithTimeout });

  expect(screen.getByText('Not saved on this phone yet')).toBeOnTheScreen();
});
