import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { ScopedStorage } from '../../../src/offline/scoped-storage';
import { darkColors } from '../../../src/theme';
import { buildDomain, buildPage, buildUser } from '../../factories/accounts';
import { respondWithError } from '../../support/fake-api';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setOnline,
} from '../../support/render-app';

async function openSettings(routes) {
  const app = await renderApp({ routes });
  await openTab('More');
  await pressButton(/^Settings/);
  return app;
}

async function selectSetting(rowName, optionName) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

async function submitPasswords(currentPassword, newPassword, repeatedPassword = newPassword) {
  await pressButton(/^Change password/);
  await fillField('Current password', currentPassword);
  await fillField('New password', newPassword);
  await fillField('Repeat new password', repeatedPassword);
  await pressButton('Change password');
}

it('shows the count and total size of offline downloads', async () => {
  const storage = new ScopedStorage('accounts/maya/domains/norfield/offline-documents/');
  await storage.writeValue('plan', { id: 'plan', name: 'plan.pdf', sizeBytes: 102_400 });
  await storage.writeValue('rota', { id: 'rota', name: 'rota.pdf', sizeBytes: 204_800 });

  await openSettings();

  expect(screen.getByText(/^2 documents · 300\skB$/i)).toBeOnTheScreen();
});

describe('profile', () => {
  it('sends only the changed field after reconnecting', async () => {
    const { api } = await openSettings();
    await setOnline(false);
    await selectSetting(/^Presence/, /^Busy/);

    await setOnline(true);

    expect(api.getRequests('PATCH /me')[0].body).toEqual({ presence: 'busy' });
  });

  it('counts an offline change under "Unsent changes"', async () => {
    await openSettings();
    await setOnline(false);

    await selectSetting(/^Presence/, /^Busy/);

    expect(screen.getByRole('button', { name: /^Unsent changes/ })).toHaveTextContent(/1/);
  });

  it('keeps a sent change after an offline restart', async () => {
    const { restartApp } = await openSettings({ 'PATCH /me': ({ body }) => buildUser(body) });
    await selectSetting(/^Presence/, /^Away/);
    await setOnline(false);

    await restartApp();
    await openTab('More');

    expect(screen.getByText('Manager · Away')).toBeOnTheScreen();
  });

  it("shows an unsent name in another domain's directory", async () => {
    await openSettings({
      'GET /domains': buildPage([
        buildDomain(),
        buildDomain({ id: 'brightwell', name: 'Brightwell' }),
      ]),
    });
    await pressButton(/^Name/);
    await fillField('Name', 'Maya Adler');
    await pressButton('Save');

    await selectSetting(/^Manage domains/, /Brightwell/);
    await openTab('More');
    await pressButton(/^People/);

    expect(screen.getByRole('button', { name: 'E-mail Maya Adler' })).toBeOnTheScreen();
  });

  it("shows the server's value after a rejection", async () => {
    await openSettings({ 'PATCH /me': respondWithError(422, 'validation_failed') });

    await selectSetting(/^Presence/, /^Busy/);

    expect(screen.getByRole('button', { name: 'Presence, Available' })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/^Not sent/);
  });

  it('refuses a blank name', async () => {
    await openSettings();
    await pressButton(/^Name/);
    await fillField('Name', ' ');

    await pressButton('Save');

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  });

  it("sends the uploaded photo's storage key", async () => {
    const { api } = await openSettings({ 'POST /files': { storageKey: 'key-1' } });
    await pressButton('Change profile photo');

    await pressButton('Take a photo');

    expect(api.getRequests('PATCH /me')[0].body).toEqual({ photoKey: 'key-1' });
  });

  it('removes the photo', async () => {
    const { api } = await openSettings({ 'GET /me': buildUser({ photoKey: 'key-1' }) });
    await pressButton('Change profile photo');

    await pressButton('Remove photo');

    expect(api.getRequests('PATCH /me')[0].body).toEqual({ photoKey: null });
  });
});

describe('appearance', () => {
  it('starts in the stored theme', async () => {
    const { restartApp } = await openSettings();
    await selectSetting(/^Appearance/, 'Dark');

    await restartApp();

    expect(screen.getByText('Nothing on your list')).toHaveStyle({ color: darkColors.text });
  });

  it.each([
    ['Light', 'light'],
    ['Same as this phone', 'unspecified'],
  ])('passes "%s" to the native views as %s', async (optionName, colorScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await openSettings();
    await selectSetting(/^Appearance/, 'Dark');

    await selectSetting(/^Appearance/, optionName);

    expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
  });
});

describe('password', () => {
  it('sends both passwords untrimmed', async () => {
    const { api } = await openSettings();

    await submitPasswords(' previous ', ' a new password ');

    expect(api.getRequests('PUT /me/password')[0].body).toEqual({
      currentPassword: ' previous ',
      newPassword: ' a new password ',
    });
  });

  it.each([
    ['Enter your current password.', '', 'a new password', 'a new password'],
    ['Use at least 10 characters.', 'previous', 'short', 'short'],
    ['This does not match the new password.', 'previous', 'a new password', 'a new pasword'],
    ['Your current password is not right.', 'incorrect', 'a new password', 'a new password'],
  ])('shows the error "%s"', async (message, currentPassword, newPassword, repeatedPassword) => {
    await openSettings({ 'PUT /me/password': respondWithError(422, 'current_password_incorrect') });

    await submitPasswords(currentPassword, newPassword, repeatedPassword);

    expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
  });

  it('stores no password that is submitted offline', async () => {
    await openSettings();
    await setOnline(false);

    await submitPasswords('previous', 'a new password');

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
    expect(JSON.stringify(storedEntries)).not.toContain('a new password');
  });
});
