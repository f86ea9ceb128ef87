import type { FakeStoreBehavior } from '../../../dev/fakes/purchases';
import type { PhoneDriver } from '../../../test/e2e/support/phoneDriver';
import { COMPACT_LAYOUTS, MAIN_LAYOUTS, type Scenario } from '../scenario';
import { tapButtons } from '../steps';

async function tapWithStore(phone: PhoneDriver, behavior: FakeStoreBehavior, ...labels: string[]) {
  await phone.handle.evaluate(({ services }, value) => services.purchases.setBehavior(value), behavior);
  await tapButtons(phone, ...labels);
}

export const paywallScenario: Scenario = {
  name: 'paywall',
  phone: 'viewer',
  states: [
    {
      caption: 'Loading the price',
      expectedText: 'Getting the price',
      enter: ({ viewer }) => tapWithStore(viewer, 'slow', 'Get Started', '7 days left'),
    },
    {
      caption: 'Store timeout',
      expectedText: 'Store unavailable, try again.',
      enter: (preview) => preview.advanceTime(60_000),
    },
    {
      caption: 'Offer',
      expectedText: /^Buy for/,
      layouts: MAIN_LAYOUTS,
      enter: ({ viewer }) => tapWithStore(viewer, 'success', 'Try again'),
    },
    {
      caption: 'Cancelled',
      expectedText: 'Cancelled. Nothing changed.',
      enter: ({ viewer }) => tapWithStore(viewer, 'cancel', 'Buy for'),
    },
    {
      caption: 'Purchase failed',
      expectedText: 'Store unavailable, try again.',
      enter: ({ viewer }) => tapWithStore(viewer, 'error', 'Buy for'),
    },
    {
      caption: 'Nothing to restore',
      expectedText: 'No purchase found.',
      layouts: COMPACT_LAYOUTS,
      enter: ({ viewer }) => tapWithStore(viewer, 'success', 'Restore'),
    },
    {
      caption: 'Waiting for the store',
      phone: 'camera',
      expectedText: 'Waiting for the store',
      async enter({ camera }) {
        await tapButtons(camera, 'Get Started', '7 days left');
        await camera.getButton('Buy for').waitFor();
        await tapWithStore(camera, 'slow', 'Buy for');
      },
    },
    {
      caption: 'Approval pending',
      expectedText: 'Waiting for approval.',
      enter: ({ viewer }) => tapWithStore(viewer, 'pending', 'Buy for'),
    },
    {
      caption: 'Purchased',
      expectedText: 'Purchase complete.',
      enter: ({ viewer }) =>
        viewer.handle.evaluate(({ services }) => services.purchases.setOwnership('purchased')),
    },
  ],
};
