import { defineScene, SECOND_RECEIPT_PATH } from './scene';
import { dragElement, TWO_PAGE_RECEIPT_PATH } from '../support/pages';

const DETAIL_URL = `${TWO_PAGE_RECEIPT_PATH}?data=year&plan=pro`;
const EDIT_URL = `${TWO_PAGE_RECEIPT_PATH}/edit?data=year&plan=pro`;

defineScene('pages-detail', DETAIL_URL);
defineScene('pages-viewer', DETAIL_URL, ({ pressControl }) => pressControl('pages.enlarge'));
defineScene('pages-list', EDIT_URL, ({ pressControl }) => pressControl('pages.organize'));

defineScene('pages-remove-pdf', `${SECOND_RECEIPT_PATH}/edit?data=year&plan=pro`, async ({ page, t, pressControl }) => {
  await pressControl('pages.add');
  await pressControl('pages.organize');
  await page.getByRole('button', { name: t('pages.removePage', { pageNumber: 1 }) }).click();
});

defineScene('pages-add', '/?plan=pro&scanCount=3', async ({ scanReceipt, pressControl }) => {
  await scanReceipt();
  await pressControl('pages.add');
});

defineScene('pages-crop', EDIT_URL, async ({ page, t, pressControl }) => {
  await pressControl('pages.crop');
  await dragElement(page.getByRole('slider', { name: t('pages.topLeft') }), 24, 24);
  await dragElement(page.getByRole('slider', { name: t('pages.bottomRight') }), -24, -96);
});

defineScene('pages-crop-failure', `${EDIT_URL}&storage=full`, async ({ pressControl }) => {
  await pressControl('pages.crop');
  await pressControl('pages.rotate');
  await pressControl('common.done');
});
