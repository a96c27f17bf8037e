import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { buildReceipt } from '@/test/fakes/builders';
import { doublePressButton, emitSystemEvent, pressButton } from '@/test/support/events';
import { queryHeading, queryModal } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';
import { showToast } from '@/utils/toast';

describe('a sheet', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/settings' });
    await pressButton('Language');
  });

  test('hides the screen from the screen reader, and focuses its title', () => {
    expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
    expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall).toMatchObject([
      { props: { children: 'Language' } },
      'focus',
    ]);
  });

  test("closes on the screen reader's escape gesture", async () => {
    await emitSystemEvent(() => fireEvent(queryModal()!, 'accessibilityEscape'));

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  test('stays closed after another screen has covered its own', async () => {
    await emitSystemEvent(() => router.push('/privacy'));
    await pressButton('Back');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  test('does not hide a toast', async () => {
    await emitSystemEvent(() => showToast('success', 'Saved'));

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});

describe('a confirmation', () => {
  const receipt = buildReceipt();
  beforeEach(() => renderApp({ receipts: [receipt], initialUrl: `/receipt/${receipt.id}` }));

  test('opens once on a double tap', async () => {
    await doublePressButton('Delete');
    await pressButton('Cancel');

    expect(queryModal()).toBeUndefined();
  });

  test('is cancelled when another screen covers its own', async () => {
    await pressButton('Delete');

    await emitSystemEvent(() => router.push('/privacy'));

    expect(queryModal()).toBeUndefined();
  });
});
