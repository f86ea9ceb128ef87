import type { Locator, Page } from '@playwright/test';
import type { UnknownAction } from '@reduxjs/toolkit';

import type { PhoneName } from '../../../dev/preview/preview';
import type { RootState } from '../../../src/features/rootReducer';

export type PhoneDriver = Awaited<ReturnType<typeof createPhoneDriver>>;

export async function createPhoneDriver(page: Page, name: PhoneName) {
  const handle = await page.evaluateHandle((phoneName) => window.preview[phoneName], name);
  const screen = page.frameLocator(`iframe[name=${name}]`);

  function getButton(label: string | RegExp): Locator {
    return screen.getByRole('button', { name: label });
  }

  await page.waitForFunction((phone) => phone.app !== null, handle);
  await screen.getByRole('button').first().waitFor();

  return {
    /** The phone of `dev/preview/phone.ts`: `handle.evaluate((phone) => phone.setWifiConnected(false))`. */
    handle,
    screen,
    getButton,
    /** The visible element whose whole text is `text`. */
    getText: (text: string) => screen.getByText(text, { exact: true }).filter({ visible: true }).first(),
    tapButton: (label: string | RegExp) => getButton(label).click(),
    /** Presses the button until `page.mouse.up()` is called. */
    async holdButton(label: string | RegExp): Promise<void> {
      await getButton(label).hover();
      await page.mouse.down();
    },
    async selectState<Value>(selectValue: (state: RootState) => Value): Promise<Value> {
      return selectValue(await handle.evaluate((phone) => phone.app!.store.getState()));
    },
    async dispatchAction(action: UnknownAction): Promise<void> {
      await handle.evaluate(
        (phone, json) => void phone.app!.store.dispatch(JSON.parse(json)),
        JSON.stringify(action),
      );
    },
    setSize: (width: number, height: number) =>
      handle.evaluate((phone, size) => phone.size.setValue(size), { width, height }),
    setTextScale: (scale: number) =>
      handle.evaluate((phone, value) => phone.textScale.setValue(value), scale),
    /** Returns the screen as a PNG, and writes it to `path` if one is given. */
    async captureScreenshot(path?: string): Promise<Buffer> {
      const clip = (await page.locator(`#${name}-screen`).boundingBox())!;
      return page.screenshot({ path, clip, style: '.phone { border-radius: 0 }' });
    },
  };
}
