import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '../support/fixtures';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const LAYOUT_DELAY_MS = 300;
const HIDDEN_TOAST_STYLE = '[data-testid="toastAnimatedContainer"] { visibility: hidden }';

const createDemoLogin = (email) => ({ email, password: 'worklane-demo' });

/** The demo accounts. Their data is shared between tests, so send no writes as them. */
export const demoLogins = {
  admin: createDemoLogin('anna@norfield.example'),
  manager: createDemoLogin('maya@norfield.example'),
  member: createDemoLogin('jon@norfield.example'),
  nonMember: createDemoLogin('noor@newcomer.example'),
};

/** Closes the open sheet by tapping its backdrop. */
export async function dismissSheet({ page }) {
  await page.mouse.click(REGULAR_VIEWPORT.width / 2, 20);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function findSeriousViolations(page) {
  // These two rules concern keyboard focus in a browser, which phones don't have.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

async function setViewport(page, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The first frame delivers the media query's event, and the second paints the new theme.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/**
 * Saves the current screen in both themes at both widths, and checks it with axe. A toast is
 * hidden unless `hasToast` is set, since it usually belongs to an earlier step.
 */
export async function captureScreen({ page }, name, { hasToast = false } = {}) {
  const saveScreenshot = (directoryName) =>
    page.screenshot({
      path: `screenshots/${directoryName}/${name}.png`,
      style: hasToast ? undefined : HIDDEN_TOAST_STYLE,
    });

  await setViewport(page, SMALL_VIEWPORT);
  await saveScreenshot('light-320');
  await setColorScheme(page, 'dark');
  await saveScreenshot('dark-320');
  await setViewport(page, REGULAR_VIEWPORT);
  await saveScreenshot('dark-390');
  await setColorScheme(page, 'light');
  await saveScreenshot('light-390');
  expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
}
