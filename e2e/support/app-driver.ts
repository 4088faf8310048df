import { expect } from '@playwright/test';
import { createStoredSession } from './api';

/** Drives the preview as a user. Locators match only what is on the current screen. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(name) {
    return this.getByRole('textbox', name);
  }

  getText(text) {
    const isExposed = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(isExposed).filter({ visible: true });
  }

  /** Starts the app, or restarts it with its stored data. */
  async launchApp() {
    await this.page.goto(`${process.env.E2E_API_URL}/preview.html`);
  }

  async submitSignIn({ email, password }) {
    await this.getField('Work e-mail').fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.pressButton('Sign in');
  }

  async signIn(account) {
    await this.launchApp();
    await this.submitSignIn(account);
  }

  /** Launches the app already signed in to a domain: by default, the account's first. */
  async openHome(account, domainName = '') {
    const storedValues = await createStoredSession(account, domainName);
    // Any page of the app's origin gives access to its storage.
    await this.page.goto(`${process.env.E2E_API_URL}/health`);
    await this.page.evaluate((values) => void Object.assign(localStorage, values), storedValues);
    await this.launchApp();
    await expect(this.getByRole('heading', 'Tasks')).toBeVisible();
    await this.waitForContent();
  }

  async waitForContent() {
    await expect(this.getByRole('progressbar', 'Loading')).toHaveCount(0);
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Opens a tile of the More tab. */
  async openModule(name) {
    await this.openTab('More');
    await this.pressButton(new RegExp(`^${name}`));
  }

  /** Selects a chip or a sheet's option by the start of its label. */
  async selectOption(label) {
    await this.page.getByRole('radio', { name: new RegExp(`^${label}`) }).click();
  }

  async runMenuAction(actionName, menuName = 'More actions') {
    await this.pressButton(menuName);
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: actionName, exact: true })
      .click();
  }

  async answerConfirmation(buttonName) {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: buttonName, exact: true })
      .click();
  }

  /** Fills the open date picker with an HTML input value, such as 2027-01-18T09:00. */
  async pickDate(value) {
    await this.page.getByTestId('date-picker').fill(value);
    await this.pressButton('Done');
  }

  /** Answers the attachment picker's source button with `{ name, mimeType, buffer }` files. */
  async pickFiles(sourceName, files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(sourceName);
    await (await fileChooser).setFiles(files);
  }

  async goOffline() {
    await this.page.context().setOffline(true);
    await expect(this.getText('Offline – showing saved data')).toBeVisible();
  }

  async goOnline() {
    await this.page.context().setOffline(false);
    await expect(this.getText('Offline – showing saved data')).toBeHidden();
  }

  /** Lets the next matching request reach the server, and loses its response. */
  async dropNextResponse(urlPattern) {
    await this.page.route(
      urlPattern,
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
  }

  /** Ends the app's session on the server, without telling the app. */
  async revokeSession() {
    const storedSession = await this.page.evaluate(() => localStorage.getItem('secure/session'));
    await fetch(`${process.env.E2E_API_URL}/auth/logout`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(JSON.parse(storedSession).value.credential),
    });
  }
}
