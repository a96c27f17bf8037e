import { defineScene, FIRST_RECEIPT_PATH, SECOND_RECEIPT_PATH } from './scene';

const THIRD_RECEIPT_PATH = '/receipt/03000000-0000-4000-8000-000000000000';

defineScene('detail-free', `${SECOND_RECEIPT_PATH}?data=7`);
defineScene('detail-pro', `${SECOND_RECEIPT_PATH}?data=7&plan=pro`);
defineScene('detail-refund', `${FIRST_RECEIPT_PATH}?data=year&plan=pro`);
defineScene('detail-pdf', `${SECOND_RECEIPT_PATH}?data=year&plan=pro`);
defineScene('detail-typed-entry', `${THIRD_RECEIPT_PATH}?data=year&plan=pro`);
defineScene('detail-awkward', `${FIRST_RECEIPT_PATH}?data=awkward&plan=lost`);
defineScene('detail-empty-fields', `${SECOND_RECEIPT_PATH}?data=awkward`);
defineScene('detail-missing-image', `${THIRD_RECEIPT_PATH}?data=awkward`);
defineScene('detail-deleted', FIRST_RECEIPT_PATH);
defineScene('detail-delete', `${SECOND_RECEIPT_PATH}?data=7&plan=pro`, ({ pressControl }) =>
  pressControl('common.delete'),
);
defineScene(
  'detail-delete-failure',
  `${SECOND_RECEIPT_PATH}?data=7&storage=full`,
  async ({ pressControl, waitForText }) => {
    await pressControl('common.delete');
    await waitForText('deletion.singleTitle');
    await pressControl('common.delete');
    await waitForText('deletion.failed');
  },
);
