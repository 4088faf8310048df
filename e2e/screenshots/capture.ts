import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '../support/fixtures';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 350;

const createDemoLogin = (email) => ({ email, password: 'worklane-demo' });

/** The demo accounts. Their data is shared between tests, so send no writes as them. */
export const demoLogins = {
  admin: createDemoLogin('anna@norfield.example'),
  manager: createDemoLogin('maya@norfield.example'),
  member: createDemoLogin('jon@norfield.example'),
  nonMember: createDemoLogin('noor@newcomer.example'),
};

async function findSeriousViolations(page) {
  // These two rules concern keyboard focus in a browser, which phones don't have.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Saves the current screen in both themes at both widths, and checks it with axe. */
export async function captureScreen({ page }, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${colorScheme}-${viewport.width}/${name}.png` });
    }
  }
  expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
}
