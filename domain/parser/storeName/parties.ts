import { isContact } from '../address';
import type { Origin } from '../origin';
import { buildRow, type Row } from '../rows';
import { listColumn, type Phrase } from '../rows/phrases';
import { foldText } from '../text';
import { isCompanyName } from './nameKinds';
import { extractStoreName } from './nameText';

/** One of `distinctLabels` can run into its value. One of `commonWords` is a label only before a colon, or alone. */
function compileLabels(...lists: [distinctLabels: string, commonWords: string]): RegExp {
  const [labels, words] = lists.map((list) => list.replace(/,\s+/g, '|').replaceAll(' ', ' ?'));
  const suffix =
    '(?:[名全]称?|情報|住所| ?(?:NAME|DETAILS|ADDRESS|INFORMATION))?(?: ?(?:\\([A-Z 盖章]+\\)|/ ?[A-Z ]+$))?';
  return new RegExp(`^[^\\p{L}\\d]?(?:(?:${labels})${suffix}|(?:${words})${suffix}(?= ?[:\\]】]|$))[\\]】) :]*`, 'iu');
}

export const SELLER_LABEL_PATTERN = compileLabels(
  `ご利用加盟店, 加盟店, 店舗?名, ショップ名, ストア名, 事業者名, 施設名, 医療機関名, 駐車場名, ご?利用店舗?,
  発行[者元], 請求[者元], 販売[者元], 販売事?業者, 屋号, 商[户家店][名全]称?, 门店名称?, 店铺名称?, 销售?方名称,
  单位名称, 收款单位, 收款方全称, 交易商户, 收款商[户家], 交易对方, sold by, your receipt from, receipt from,
  invoice from, order from`,
  `販売店?, 店舗, お?支払い?先, ご?利用先, 收款方, 销售方, 商[户家], 卖家, 门店, 店铺, merchant, seller, vendor,
  supplier, provider, company, payee, store name, from, bill from, billed from, issued by, billed by, pay to, paid to,
  remit to`,
);
const BUYER_LABEL_PATTERN = compileLabels(
  `ご?請求先, 宛[名先], お届け先, 送付先, 配送先, 納品先, ご?注文者, ご?購入者, 收货人, 收货地址, 购买?方名称, 客户名称,
  付款单位, 交款人, 发票抬头, (?:.{0,10}[-/] )?(?:bill|billed|sold|ship|shipped|deliver|invoiced?|issued) to\\b,
  (?:billing|shipping|delivery|invoice) address, received from, prepared for`,
  'お名前, 顧客, 取引先, 购买方, 付款方, customer, client, buyer, purchaser, recipient, billing, to, for, attn',
);
const HONORIFIC_PATTERN = /(?<![客皆名仕員])(?:[様樣殿]|御中)(?: |$)/;
// In line heights. Further to the right than this, text belongs to another column.
const MAX_VALUE_GAP = 6;
const ADDRESS_BLOCK_ROW_COUNT = 5;

/** Returns the name that the label in `phrase` introduces: in the same phrase, to its right, or below it. */
export function findLabelledName(phrase: Phrase, labelPattern: RegExp, rows: Row[], { medium }: Origin): Phrase[] {
  const text = phrase.text.replace(labelPattern, '');
  if (text !== '') return [{ ...phrase, text }];
  const maxLeft = medium === 'document' ? phrase.right + MAX_VALUE_GAP * phrase.height : Infinity;
  const beside = rows[phrase.rowIndex]?.phrases.find(({ left }) => left > phrase.left && left <= maxLeft);
  if (beside && extractStoreName(beside.text) !== null && !BUYER_LABEL_PATTERN.test(beside.text)) return [beside];
  // A bilingual slip repeats the label in English on a row of its own.
  const below = listColumn(phrase, rows, 3).filter((other) => other.text.replace(labelPattern, '') !== '');
  return medium === 'paymentScreen' ? [] : below.slice(0, 1);
}

/** Returns the name before 様 or 御中, with the company above a person or a department. */
function findAddressee(phrase: Phrase, previous: Phrase | undefined, rows: Row[]): Phrase[] {
  const isAlone = phrase.text.search(HONORIFIC_PATTERN) === 0;
  // 様 is also printed after a blank, so the row above it is a name only between the title and 様.
  const canBeAbove = phrase.text === '御中' || rows[phrase.rowIndex - 2]?.foldedText.includes('領');
  const name = isAlone ? previous : phrase;
  if (!name || (name.rowIndex < phrase.rowIndex && !canBeAbove)) return [];
  const above = listColumn(name, rows, -ADDRESS_BLOCK_ROW_COUNT).find(({ text }) => !isContact(text));
  const isAligned = above && Math.abs(above.left - name.left) < name.height;
  return isAligned && isCompanyName(above.text) && !isCompanyName(name.text) ? [above, name] : [name];
}

/** Returns the lines below `name` up to the end of its address. The first can be a company or a person. */
function findAddressLines(name: Phrase, rows: Row[]): Phrase[] {
  const column = listColumn(name, rows, ADDRESS_BLOCK_ROW_COUNT);
  const endIndex = column.findIndex(
    ({ text }, index) => SELLER_LABEL_PATTERN.test(text) || (!isContact(text) && (index > 0 || !/^[A-Z]/i.test(text))),
  );
  const lines = endIndex < 0 ? column : column.slice(0, endIndex);
  return lines.some(({ text }) => isContact(text)) ? lines : [];
}

/** Returns `rows`, indexed anew, without the name and address of the buyer and without rows of punctuation. */
export function removeBuyer(rows: Row[], origin: Origin): Row[] {
  const phrases = rows.flatMap((row) => row.phrases);
  const names = phrases.flatMap((phrase, index) => {
    if (HONORIFIC_PATTERN.test(phrase.text)) return findAddressee(phrase, phrases[index - 1], rows);
    if (!BUYER_LABEL_PATTERN.test(phrase.text)) return [];
    return [phrase, ...findLabelledName(phrase, BUYER_LABEL_PATTERN, rows, origin)];
  });
  // A remittance slip in the lower half is addressed to the seller.
  const upperNames = names.filter(({ rowIndex }) => rowIndex <= rows.length / 2);
  const foldedNames = new Set(upperNames.map(({ text }) => foldText(text.replace(HONORIFIC_PATTERN, ''))));
  const repetitions = names.length > 0 ? phrases.filter(({ text }) => foldedNames.has(foldText(text))) : [];
  const addressLines = names.flatMap((name) => findAddressLines(name, rows));
  const buyerCells = new Set([...names, ...repetitions, ...addressLines].flatMap(({ cells }) => cells));
  return rows
    .map(({ cells, foldedText }) => cells.filter((cell) => foldedText !== '' && !buyerCells.has(cell)))
    .filter((cells) => cells.length > 0)
    .map(buildRow);
}
