import { getCalendarDate } from '@/domain/dates';
import { listPages } from '@/domain/pages';
import { buildOcrFields, buildRecognition, type RecognitionResult } from '@/domain/recognition';
import type { Page } from '@/domain/records';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectReceipts } from '@/redux/selectors/receipts';
import { selectLanguage } from '@/redux/selectors/settings';

import { changeArchive } from './changeArchive';
import { getExistingReceipt } from './receipts';
import { recognizeLines } from './recognizeLines';

/** Reads the fields of a receipt across its pages. */
export const recognizePages = createAppThunk(
  'pages/recognize',
  async (pages: Page[], { getState, extra }): Promise<RecognitionResult> => {
    try {
      const stack = await recognizeLines(extra, pages, selectLanguage(getState()));
      if (!stack) return { status: 'noText' };

      const state = getState();
      const context = {
        today: getCalendarDate(new Date()),
        defaultCurrency: state.settings.defaultCurrency,
        regionCode: state.system.regionCode,
      };
      return { status: 'recognized', recognition: buildRecognition(stack, context, selectReceipts(state), state.tags) };
    } catch {
      return { status: 'failed' };
    }
  },
);

/** Makes the pages of a saved receipt searchable. No field changes, and neither does `updatedAt`. */
export const refreshReceiptText = createAppThunk('receipts/refreshText', async (receiptId: string, api) => {
  const pages = listPages(getExistingReceipt(api.getState(), receiptId));
  const stack = await recognizeLines(api.extra, pages, selectLanguage(api.getState()));
  await changeArchive(api, async (writer) => {
    const receipt = getExistingReceipt(api.getState(), receiptId);
    const arePagesUnchanged = JSON.stringify(listPages(receipt)) === JSON.stringify(pages);
    if (!arePagesUnchanged) return;
    await writer.writeReceipts({ savedReceipts: [{ ...receipt, ...buildOcrFields(stack?.lines ?? []) }] });
  });
});
