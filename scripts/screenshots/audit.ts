import AxeBuilder from '@axe-core/playwright';

import type { PhoneDriver } from '../../test/e2e/support/phoneDriver';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = 'button, input, [role=button], [role=radio], [role=switch], [role=slider]';

/** Returns the serious and critical axe findings inside the iframe of `phone`. */
export async function findAccessibilityViolations({ screen }: PhoneDriver): Promise<string[]> {
  const iframe = screen.owner();
  const page = iframe.page();
  // Evaluating axe's source in every frame takes longer than the audit, so it is done once per page.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .include([`iframe[name=${await iframe.getAttribute('name')}]`, '#root'])
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Returns the operable controls that are narrower or shorter than `MIN_TARGET_SIZE`. */
export async function findSmallTargets({ screen }: PhoneDriver): Promise<string[]> {
  const controls = await screen
    .locator(CONTROL_SELECTOR)
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
        .map(({ ariaLabel, offsetWidth, offsetHeight }) => ({ ariaLabel, offsetWidth, offsetHeight })),
    );
  return controls
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE)
    .map(({ ariaLabel, offsetWidth, offsetHeight }) => `"${ariaLabel}" is ${offsetWidth}x${offsetHeight}`);
}
