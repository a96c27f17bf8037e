import { screen } from '@testing-library/react-native';

import type { Deadline } from '@/domain/records';
import { buildDeadline, buildReceipt } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { enterForeground, pressButton, pressControl } from '@/test/support/events';
import { getAnnouncements, getButton, getTexts, queryHeading } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const NOTIFICATIONS_OFF_MESSAGE = 'Notifications are off. Your dates are still saved.';

async function renderDeadlines(deadlines: Deadline[] = []): Promise<FakeServices> {
  const receipt = buildReceipt({ deadlines });
  const services = await renderApp({
    receipts: [receipt],
    isPro: true,
    initialUrl: `/receipt/${receipt.id}`,
    configureServices: ({ notifier }) => (notifier.permission = deadlines.length > 0 ? 'granted' : 'undetermined'),
  });
  await pressButton('Return');
  return services;
}

async function saveReturnOnMarch18(): Promise<void> {
  await pressControl('switch', 'Return deadline');
  await pressButton('Tuesday, March 18, 2025');
  await pressButton('Save');
}

test('starts with both deadlines off', async () => {
  await renderDeadlines();

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
});

test('says that the user enters the dates', async () => {
  await renderDeadlines();

  expect(screen.getByText(/^You enter these dates yourself/)).toBeOnTheScreen();
});

test('refuses a deadline without a date instead of suggesting one', async () => {
  await renderDeadlines();
  await pressControl('switch', 'Warranty deadline');
  await pressButton('Close');

  await pressButton('Save');

  expect(getButton('Choose a date')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a date, or turn this deadline off.');
});

test('asks for notification permission at the first save', async () => {
  const { notifier } = await renderDeadlines();
  expect(notifier.promptCount).toBe(0);

  await saveReturnOnMarch18();

  expect(notifier.promptCount).toBe(1);
  expect(getTexts(getButton('Return'))).toEqual(['Return', 'Mar 18, 2025', 'In 8 days']);
});

test('saves the date when permission is denied', async () => {
  const { notifier } = await renderDeadlines();
  notifier.promptResult = 'denied';

  await saveReturnOnMarch18();
  await pressButton('Back');

  expect(getTexts(getButton('Return'))).toEqual(['Return', 'Mar 18, 2025', 'In 8 days']);
});

test('closes and promises no reminder when permission was denied before the save', async () => {
  const { notifier } = await renderDeadlines();
  notifier.permission = 'denied';
  await enterForeground();

  await saveReturnOnMarch18();

  expect(getTexts(getButton('Return'))).toEqual(['Return', 'Mar 18, 2025', 'In 8 days']);
  expect(screen.getByText('Dates saved, without reminders')).toBeOnTheScreen();
});

test('links to the system settings when permission is denied', async () => {
  const { notifier, system } = await renderDeadlines();
  notifier.promptResult = 'denied';
  await saveReturnOnMarch18();

  await pressButton(NOTIFICATIONS_OFF_MESSAGE);

  expect(system.openSettingsCount).toBe(1);
});

test('schedules the reminder when the user comes back with permission', async () => {
  const { notifier } = await renderDeadlines();
  notifier.promptResult = 'denied';
  await saveReturnOnMarch18();
  expect(screen.getByText('Not scheduled')).toBeOnTheScreen();

  notifier.permission = 'granted';
  await enterForeground();

  expect(screen.queryByText(NOTIFICATIONS_OFF_MESSAGE)).toBeNull();
  expect(notifier.pendingNotifications).toMatchObject([{ fireAt: new Date(2025, 2, 17, 9) }]);
});

test('states the next reminder of the unsaved notices', async () => {
  await renderDeadlines([buildDeadline({ date: '2025-03-18', leadDays: [1] })]);

  await pressControl('checkbox', '7 days before');

  expect(screen.getByText('Next reminder tomorrow')).toBeOnTheScreen();
});

test('replaces the notification of an edited deadline', async () => {
  const { notifier } = await renderDeadlines([buildDeadline()]);

  await pressButton('Mar 18, 2025');
  await pressButton('Next year');
  await pressButton('Friday, March 20, 2026');
  await pressButton('Save');

  expect(notifier.pendingNotifications).toMatchObject([{ fireAt: new Date(2026, 2, 19, 9) }]);
});

test('cancels the notification of a deadline that is turned off', async () => {
  const { notifier } = await renderDeadlines([buildDeadline()]);

  await pressControl('switch', 'Return deadline');
  await pressButton('Save');

  expect(getTexts(getButton('Return'))).toEqual(['Return', 'Not set']);
  expect(notifier.pendingNotifications).toEqual([]);
});

test('asks before it leaves with changes', async () => {
  await renderDeadlines([buildDeadline()]);
  await pressControl('checkbox', 'On the day');

  await pressButton('Back');

  expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
});

describe('date shortcuts', () => {
  test.each([
    ['Return deadline', ['7 days', '14 days', '30 days']],
    ['Warranty deadline', ['1 year', '2 years', '3 years', '5 years']],
  ])('%s offers %j with none selected', async (switchName, expectedLabels) => {
    await renderDeadlines();

    await pressControl('switch', switchName);

    expect(screen.getAllByRole('radio', { checked: false }).flatMap(getTexts)).toEqual(expectedLabels);
  });

  test('a warranty of 3 years from the purchase reminds 30 days before', async () => {
    const { notifier } = await renderDeadlines();
    await pressControl('switch', 'Warranty deadline');

    await pressControl('radio', '3 years, Mar 4, 2028');
    await pressButton('Save');

    expect(getTexts(getButton('Warranty'))).toEqual(['Warranty', 'Mar 4, 2028', 'In 2 years 11 months']);
    expect(notifier.pendingNotifications).toMatchObject([{ fireAt: new Date(2028, 1, 3, 9) }]);
  });
});

describe('when scheduling rejects', () => {
  const FAILURE_MESSAGE = 'The date is saved, but 1 reminder could not be scheduled.';
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderDeadlines();
    services.notifier.schedulingError = new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    await saveReturnOnMarch18();
  });

  test('says that the date is saved and the reminder is not', () => {
    expect(getAnnouncements().filter((message) => message.includes('saved'))).toEqual([FAILURE_MESSAGE]);
    expect(screen.getByText('Not scheduled')).toBeOnTheScreen();
  });

  test('a second Save says that it failed again', async () => {
    await pressButton('Save');

    expect(screen.getByText('The reminders could not be updated.')).toBeOnTheScreen();
  });

  test('Retry schedules the reminder', async () => {
    services.notifier.schedulingError = null;

    await pressButton('Retry');

    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
    expect(screen.getByText('Next reminder Mar 17, 2025')).toBeOnTheScreen();
  });
});
