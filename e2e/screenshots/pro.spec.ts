import { defineScene, FIRST_RECEIPT_PATH, SECOND_RECEIPT_PATH } from './scene';

function pressBuy({ page }) {
  return page.getByRole('button', { name: '¥980' }).click();
}

defineScene('deadlines-empty', `${FIRST_RECEIPT_PATH}/deadlines?data=7&plan=pro`);
defineScene('deadlines-filled', `${SECOND_RECEIPT_PATH}/deadlines?data=7&plan=pro`);
defineScene('deadlines-denied', `${SECOND_RECEIPT_PATH}/deadlines?data=7&plan=pro&notifications=denied`);
defineScene('deadlines-lost-pro', `${SECOND_RECEIPT_PATH}/deadlines?data=7&plan=lost`);

defineScene('upcoming-free', '/upcoming');
defineScene('upcoming-empty', '/upcoming?plan=pro');
defineScene('upcoming-filled', '/upcoming?data=7&plan=pro');
defineScene('upcoming-denied', '/upcoming?data=awkward&plan=lost&notifications=denied');

defineScene('upgrade-limit', '/?data=10', ({ pressControl }) => pressControl('tabs.add'));
defineScene('upgrade-loading', '/upgrade?billing=slow');
defineScene('upgrade-no-price', '/upgrade?billing=unreachable');
defineScene('upgrade-buying', '/upgrade?billing=slow', pressBuy);
defineScene('upgrade-refused', '/upgrade?billing=refuse', pressBuy);
defineScene('upgrade-pending', '/upgrade?billing=pending', pressBuy);
defineScene('upgrade-nothing-to-restore', '/upgrade', ({ pressControl }) => pressControl('upgrade.restore'));
