import { screen } from '@testing-library/react-native';

import { buildDeadline, buildReceipt } from '@/test/fakes/builders';
import type { FakeNotifier } from '@/test/fakes/fakeNotifier';
import { pressButton } from '@/test/support/events';
import { renderApp } from '@/test/support/renderApp';

const CANCEL_FAILURE_MESSAGE = 'An old reminder could not be cancelled, and may still arrive.';

describe('after the last receipt is deleted and its cancellation rejects', () => {
  let notifier: FakeNotifier;

  beforeEach(async () => {
    ({ notifier } = await renderApp({
      receipts: [buildReceipt({ deadlines: [buildDeadline()] })],
      isPro: true,
      configureServices: (services) => (services.notifier.permission = 'granted'),
    }));
    notifier.schedulingError = new Error('ERR_NOTIFICATIONS_FAILED_TO_CANCEL');
    await pressButton('Corner Market');
    await pressButton('Delete');
    await pressButton('Delete');
  });

  test('Retry on the list cancels the reminder', async () => {
    notifier.schedulingError = null;

    await pressButton(CANCEL_FAILURE_MESSAGE);

    expect(notifier.pendingNotifications).toEqual([]);
    expect(screen.queryByText(CANCEL_FAILURE_MESSAGE)).toBeNull();
  });

  test('a Retry that fails says so', async () => {
    await pressButton(CANCEL_FAILURE_MESSAGE);

    expect(screen.getByText('The reminders could not be updated.')).toBeOnTheScreen();
  });
});
