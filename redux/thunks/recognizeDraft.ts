import { getCalendarDate } from '@/domain/dates';
import type { ImageSize } from '@/domain/images';
import { parseReceipt } from '@/domain/parser/parseReceipt';
import { buildReceiptText } from '@/domain/parser/rows';
import { hasTotalLine } from '@/domain/parser/total';
import type { OcrLine, ParsedReceipt } from '@/domain/parser/types';
import { findSameShopReceipt } from '@/domain/suggestions';
import { getTagNames } from '@/domain/tags';
import { createAppThunk } from '@/redux/createAppThunk';
import { selectDraft } from '@/redux/selectors/drafts';
import { selectReceipts } from '@/redux/selectors/receipts';
import { selectLanguage } from '@/redux/selectors/settings';
import type { RecognizedText, Recognizer, Script } from '@/services/recognizer';

export interface Recognition {
  imageSize: ImageSize;
  parsed: ParsedReceipt;
  ocrRaw: string;
  ocrConfidence: number;
  /** From the most recently edited receipt with the same shop phone number. */
  knownShop: { storeName: string; tagNames: string[] } | null;
}

/** Returns the first result that has a total line, otherwise the first that has any text, otherwise null. */
async function recognizeWithScripts(
  recognizer: Recognizer,
  imageUri: string,
  scripts: Script[],
): Promise<RecognizedText | null> {
  let fallbackResult: RecognizedText | null = null;
  for (const script of scripts) {
    const result = await recognizer.recognizeText(imageUri, script).catch(() => null);
    if (!result || result.lines.length === 0) continue;
    if (hasTotalLine(result.lines)) return result;
    fallbackResult ??= result;
  }
  return fallbackResult;
}

function getMeanConfidence(lines: OcrLine[]): number {
  return lines.reduce((sum, line) => sum + line.confidence, 0) / lines.length;
}

/** Reads the image of a draft. Resolves to null when recognition fails or finds no text. */
export const recognizeDraft = createAppThunk(
  'drafts/recognize',
  async (draftId: string, { getState, extra }): Promise<Recognition | null> => {
    const scripts: Script[] =
      selectLanguage(getState()) === 'zh-Hans' ? ['chinese', 'japanese'] : ['japanese', 'chinese'];
    const page = selectDraft(getState(), draftId)?.pages[0];
    if (!page) return null;

    const imageUri = extra.imageStorage.resolveUri(page.imageUri);
    const result = await recognizeWithScripts(extra.recognizer, imageUri, scripts);
    if (!result) return null;

    const state = getState();
    const ocrRaw = buildReceiptText(result.lines);
    const shopReceipt = findSameShopReceipt(selectReceipts(state), ocrRaw);
    return {
      imageSize: { width: result.imageWidth, height: result.imageHeight },
      parsed: parseReceipt(result.lines, {
        today: getCalendarDate(new Date()),
        defaultCurrency: state.settings.defaultCurrency,
        regionCode: state.system.regionCode,
      }),
      ocrRaw,
      ocrConfidence: getMeanConfidence(result.lines),
      knownShop: shopReceipt
        ? { storeName: shopReceipt.storeName, tagNames: getTagNames(shopReceipt.tagIds, state.tags) }
        : null,
    };
  },
);
