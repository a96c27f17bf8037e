import { defineScene, FIRST_RECEIPT_PATH, SECOND_RECEIPT_PATH } from './scene';

function pressBuy({ page }) {
  return page.getByRole('button', { name: '¥980' }).click();
}

async function launchLocked({ page, t, pressControl, waitForText }, authentication) {
  await pressControl('appLock.title', 'switch');
  await page.getByRole('switch', { name: t('appLock.title'), checked: true }).waitFor();
  await page.evaluate((value) => sessionStorage.setItem('authentication', value), authentication);
  await page.reload();
  await waitForText(authentication === 'fail' ? 'appLock.failed' : 'appLock.locked');
  await page.getByRole('button', { name: t('appLock.unlock'), disabled: false }).waitFor();
}

defineScene('deadlines-card', `${SECOND_RECEIPT_PATH}?data=7&plan=pro`, ({ page, t }) =>
  page
    .getByRole('button', { name: t('deadlines.warranty') })
    .last()
    .scrollIntoViewIfNeeded(),
);
defineScene('deadlines-empty', `${FIRST_RECEIPT_PATH}/deadlines?data=7&plan=pro`);
defineScene('deadlines-filled', `${SECOND_RECEIPT_PATH}/deadlines?data=7&plan=pro`);
defineScene('deadlines-denied', `${SECOND_RECEIPT_PATH}/deadlines?data=7&plan=pro&notifications=denied`);
defineScene('deadlines-failed', `${SECOND_RECEIPT_PATH}/deadlines?data=7&plan=pro&scheduling=fail`);
for (const kind of ['return', 'warranty']) {
  defineScene(`deadlines-${kind}-picker`, `${FIRST_RECEIPT_PATH}/deadlines?data=7&plan=pro`, ({ pressControl }) =>
    pressControl(`deadlines.${kind}Title`, 'switch'),
  );
}
defineScene('deadlines-no-date', `${FIRST_RECEIPT_PATH}/deadlines?data=7&plan=pro`, async (actions) => {
  await actions.pressControl('deadlines.returnTitle', 'switch');
  await actions.page.getByRole('button', { name: actions.t('common.close') }).click({ position: { x: 10, y: 10 } });
  await actions.pressControl('common.save');
});
defineScene(
  'deadlines-saved-without-reminders',
  `${SECOND_RECEIPT_PATH}/deadlines?data=7&plan=pro&notifications=denied`,
  async ({ pressControl }) => {
    await pressControl('deadlines.onTheDay', 'checkbox');
    await pressControl('common.save');
  },
);
defineScene('deadlines-lost-pro', `${SECOND_RECEIPT_PATH}/deadlines?data=7&plan=lost`);

defineScene('upcoming-free', '/upcoming');
defineScene('upcoming-empty', '/upcoming?plan=pro');
defineScene('upcoming-filled', '/upcoming?data=7&plan=pro');
defineScene('upcoming-failed', '/upcoming?data=7&plan=pro&scheduling=fail');
defineScene('upcoming-denied', '/upcoming?data=awkward&plan=lost&notifications=denied');

defineScene('upgrade-limit', '/?data=10', ({ pressControl }) => pressControl('tabs.add'));
defineScene('upgrade-loading', '/upgrade?billing=slow');
defineScene('upgrade-no-price', '/upgrade?billing=unreachable');
defineScene('upgrade-buying', '/upgrade?billing=slow', pressBuy);
defineScene('upgrade-refused', '/upgrade?billing=refuse', pressBuy);
defineScene('upgrade-pending', '/upgrade?billing=pending', pressBuy);
defineScene('upgrade-nothing-to-restore', '/upgrade', ({ pressControl }) => pressControl('upgrade.restore'));
defineScene('upgrade-paid-unsaved', '/upgrade?storage=full', pressBuy);
defineScene('upgrade-refunded', '/upgrade?reason=limit&data=10&plan=lost');
defineScene('upgrade-bought-at-limit', '/?data=10', async (actions) => {
  await actions.pressControl('tabs.add');
  await pressBuy(actions);
});

defineScene('plan-pending', '/settings?billing=pending', async (actions) => {
  await actions.pressControl('upgrade.getPro');
  await pressBuy(actions);
  await actions.pressControl('common.close');
});
defineScene('plan-refunded', '/settings?data=year&plan=lost');
defineScene('plan-refund-toast', '/?data=year&plan=pro&billing=refund', ({ waitForText }) =>
  waitForText('upgrade.ended'),
);

defineScene('lock', '/settings', (actions) => launchLocked(actions, 'cancel'));
defineScene('lock-failed', '/settings', (actions) => launchLocked(actions, 'fail'));
defineScene('lock-no-passcode', '/settings?authentication=noPasscode', async ({ pressControl, waitForText }) => {
  await pressControl('appLock.title', 'switch');
  await waitForText('appLock.setPasscode');
});
