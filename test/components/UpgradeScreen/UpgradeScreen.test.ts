import { screen } from '@testing-library/react-native';

import type { FakeBilling } from '@/dev/fakeBilling';
import { buildDeadline, buildReceipt } from '@/test/fakes/builders';
import { advanceTime, emitSystemEvent, pressButton } from '@/test/support/events';
import { addDelay } from '@/test/support/faults';
import { openTab } from '@/test/support/flows';
import { getAnnouncements, getButton, getTexts, queryHeading, queryModal } from '@/test/support/queries';
import { buildReceipts } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';

const BUY_LABEL = 'Buy for ¥980';
const PRO_PLAN_TEXT = 'Unlimited receipts and reminders';

async function renderUpgrade(outcome: FakeBilling['outcome'] = 'succeed'): Promise<FakeBilling> {
  const { billing } = await renderApp({ initialUrl: '/settings' });
  billing.outcome = outcome;
  await pressButton('Get Pro');
  return billing;
}

describe('price', () => {
  test('lists the benefits while the price loads', async () => {
    await renderUpgrade('slow');
    expect(getTexts(screen.root)).toEqual(
      expect.arrayContaining(['Unlimited receipts', 'Up to 5 at once', 'Return and warranty reminders']),
    );
  });

  test('disables the button until the price is loaded', async () => {
    await renderUpgrade('slow');
    expect(getButton('Loading the price…')).toBeDisabled();

    await advanceTime(4000);

    expect(getButton(BUY_LABEL)).toBeEnabled();
  });

  test('loads a missing price on Retry', async () => {
    const billing = await renderUpgrade('unreachable');
    expect(screen.getByText('The price could not be loaded.')).toBeOnTheScreen();

    billing.outcome = 'succeed';
    await pressButton('Retry');

    expect(getButton(BUY_LABEL)).toBeEnabled();
  });
});

describe('purchase', () => {
  test('disables both buttons while billing is slow', async () => {
    const billing = await renderUpgrade();
    billing.outcome = 'slow';

    await pressButton(BUY_LABEL);

    expect(getButton(BUY_LABEL)).toBeBusy();
    expect(getButton(BUY_LABEL)).toBeDisabled();
    expect(getButton('Restore purchase')).toBeDisabled();
  });

  test.each([
    ['cancelled', []],
    ['refuse', ['The purchase did not go through. Your payment method was declined.']],
    [
      'unreachable',
      ['The purchase did not go through. Cannot connect to the app store. Check your connection and try again.'],
    ],
  ] as const)('stays open for outcome=%s and announces %j', async (outcome, announcements) => {
    const billing = await renderUpgrade();
    billing.outcome = outcome;

    await pressButton(BUY_LABEL);

    expect(getAnnouncements()).toEqual(announcements);
    expect(getButton(BUY_LABEL)).toBeEnabled();
  });

  describe('that is closed while billing is slow', () => {
    beforeEach(async () => {
      const billing = await renderUpgrade('refuse');
      billing.purchaseProduct = addDelay(billing.purchaseProduct, 4000);
      await pressButton(BUY_LABEL);
      await pressButton('Close');
    });

    test('reports its refusal on the open screen', async () => {
      await advanceTime(4000);

      expect(screen.getByText('Your payment method was declined.')).toBeOnTheScreen();
    });

    test('keeps Buy disabled when Upgrade is opened again', async () => {
      await pressButton('Get Pro');

      expect(getButton(BUY_LABEL)).toBeDisabled();
    });
  });

  test('offers Retry in place of Buy when a paid purchase cannot be stored', async () => {
    const { keyValueStorage } = await renderApp({ initialUrl: '/upgrade' });
    keyValueStorage.writeError = new Error('SQLITE_IOERR');
    await pressButton(BUY_LABEL);
    expect(screen.queryByText(BUY_LABEL)).toBeNull();

    keyValueStorage.writeError = null;
    await pressButton('Retry');

    expect(getAnnouncements()).toEqual([
      'Pro is paid for, but could not be turned on yet. Try again. You will not be charged twice.',
      'Hikae Pro is active. Thank you!',
    ]);
  });

  test('starts Pro when a pending purchase completes', async () => {
    const billing = await renderUpgrade('pending');
    await pressButton(BUY_LABEL);
    expect(screen.getByText('Your purchase is pending.')).toBeOnTheScreen();

    await emitSystemEvent(billing.completePendingPurchase);

    expect(screen.getByText(PRO_PLAN_TEXT)).toBeOnTheScreen();
  });

  test('shows its confirmation above the capture sheet at the cap', async () => {
    await renderApp({ receipts: buildReceipts(10) });
    await pressButton('Add a receipt');

    await pressButton(BUY_LABEL);

    expect(queryHeading('Add a receipt')).toBeOnTheScreen();
    expect(screen.getByText('Hikae Pro is active. Thank you!')).toBeOnTheScreen();
  });

  test('returns to the list when it is closed at the cap', async () => {
    await renderApp({ receipts: buildReceipts(10) });
    await pressButton('Add a receipt');

    await pressButton('Close');

    expect(queryHeading('Receipts')).toBeOnTheScreen();
    expect(queryModal()).toBeUndefined();
  });

  test('shows Deadlines after a purchase that it asked for', async () => {
    const receipt = buildReceipt();
    await renderApp({ receipts: [receipt], initialUrl: `/receipt/${receipt.id}/deadlines` });

    await pressButton(BUY_LABEL);

    expect(screen.getByRole('switch', { name: 'Return deadline' })).toBeOnTheScreen();
  });
});

describe.each(['/upgrade', '/settings'])('Restore purchase on %s', (initialUrl) => {
  test.each([
    { billingState: { ownership: 'owned' }, message: 'Hikae Pro is active. Thank you!' },
    { billingState: { ownership: 'absent' }, message: 'Nothing to restore.' },
  ])('shows "$message"', async ({ billingState, message }) => {
    const { billing } = await renderApp({ initialUrl });
    Object.assign(billing, billingState);

    await pressButton('Restore purchase');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('lost Pro', () => {
  test('states the count over the limit in Settings', async () => {
    const { billing } = await renderApp({ receipts: buildReceipts(13), isPro: true, initialUrl: '/settings' });

    await emitSystemEvent(billing.refundPurchase);

    expect(screen.getByText('13 receipts, over the free limit of 10')).toBeOnTheScreen();
  });

  test('explains a refund on Upgrade when it blocks a new receipt', async () => {
    const { billing } = await renderApp({ receipts: buildReceipts(11), isPro: true });

    await emitSystemEvent(billing.refundPurchase);
    await advanceTime(10_000);
    await pressButton('Add a receipt');

    expect(screen.queryByText(/^You have used all/)).toBeNull();
    expect(screen.getByText('Hikae Pro has ended.')).toBeOnTheScreen();
  });

  test('keeps the reminders after a refund, and shows Upgrade in place of their form', async () => {
    const { billing, notifier } = await renderApp({
      receipts: [buildReceipt({ deadlines: [buildDeadline()] })],
      isPro: true,
      configureServices: (services) => (services.notifier.permission = 'granted'),
    });

    await emitSystemEvent(billing.refundPurchase);
    await openTab('Upcoming');
    await pressButton('Return by Tue, Mar 18');
    await pressButton('Mar 18, 2025');

    expect(screen.getByText(/^Reminders are part of Pro/)).toBeOnTheScreen();
    expect(notifier.pendingNotifications).toHaveLength(1);
  });
});
