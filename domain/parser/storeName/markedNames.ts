import { foldText } from '../text';
import { BUSINESS_TYPE_KEYWORDS, THIRD_PARTY_KEYWORDS } from './keywords';
import type { LayoutRow, ReceiptLayout } from './layout';
import { isBranchName, isCompanyName } from './nameKinds';
import { buildPrintedNames, findRowNames, type NameSource, type PrintedName } from './printedName';

// Each pattern captures the name. An empty capture means that the name is on the next row.
const LABEL_PATTERNS = [
  /^\W?(?:ご利用)?(?:加盟店名?|店舗?名|事業者名称?|発行者|発行元|屋号|施設名|医療機関名|駐車場名)(?:[ /(]*MERCHANT(?: NAME)?)?[\]】) :]*(.*)/i,
  /(?:(?:商户|商家|门店|店铺|商店|单位|销售方)名称?|收款单位)(?:[ /(]*MERCHANT(?: NAME)?)?[\]】) :]*(.*)/i,
  /^(?:MERCHANT(?: NAME)?|STORE NAME|SOLD BY) ?: ?(.*)/i,
];
const TRADING_NAME_PATTERNS = [/\b(?:T\/AS? |T\/A|TRADING ?AS\b|D\/?B\/?A\b)[ :]*(.+)/i];
const GREETING_PATTERNS = [
  /WELCOME ?TO ?([^!]*)/i,
  /FOR ?(?:(?:SHOPPING|DINING|EATING|STAYING) ?(?:AT|WITH)|CHOOSING|VISITING) ?([^!,.]*)/i,
  /FOR SHOPPING ([^!,.]+)/i,
  /欢迎(?:光临|惠顾)([^!,。]+)/,
  /^(?:本日は|毎度|いつも|この度は)?、?(.+?)[をにへ](?:ご利用|ご来店|お越し)(?:いただ|頂|賜|くださり|下さり)/,
];
// A store advertises its own app and membership, and is the subject of its notices.
const MENTION_PATTERNS = [
  /(?:^|\bthe )((?:[A-Z][\w'&.-]* ){1,3}?)(?:App|Rewards|Loyalty)\b/,
  /^(.{3,30}?) ?(?:reserves ?the|values ?your|appreciates ?your|is ?not ?responsible|is ?hiring)/i,
  /^\P{L}*([ァ-ー一-鿿A-Za-z]{3,12}?)の?(?:公式|アプリ)/u,
];
const NON_NAME_START_PATTERN = /^(?:US|HERE|TODAY|OUR|YOUR|JOIN|MANAGEMENT|MOBILE)\b|^当/i;

const DOMAIN_NAME_PATTERN = /(?<![A-Z\d-])([A-Z][A-Z\d-]{2,}) ?\. ?(?:COM|CO\.[A-Z]{2}|CA|JP|CN)\b/i;
// A survey site's domain is the store's name with one of these.
const SURVEY_AFFIX_PATTERN = /^(?:WWW|TELL|TALKTO|SURVEY)-?|-?(?:FEEDBACK|SURVEY|LISTENS|CARES|EXPERIENCE|VIEWS)$/gi;
// The issuer's name is at most this many rows above its address or phone number, or on the row below.
const MAX_ISSUER_DISTANCE = 3;
const SIGNATURE_ROW_COUNT = 2;

function findCapturedNames(
  patterns: RegExp[],
  source: NameSource,
  row: LayoutRow,
  { rows }: ReceiptLayout,
): PrintedName[] {
  const capturedText = patterns.map((pattern) => pattern.exec(row.text)).find(Boolean)?.[1];
  if (capturedText === undefined) return [];
  // A bilingual slip repeats the label in English on a row of its own.
  const nextRow = rows.slice(row.index + 1, row.index + 3).find(({ foldedText }) => !foldedText.startsWith('MERCHANT'));
  const [text, nameRow] = capturedText === '' && nextRow ? [nextRow.text, nextRow] : [capturedText, row];
  return NON_NAME_START_PATTERN.test(text) ? [] : buildPrintedNames(text, source, nameRow);
}

function findWebsiteNames(row: LayoutRow): PrintedName[] {
  const domainName = DOMAIN_NAME_PATTERN.exec(row.text)?.[1];
  if (!domainName || THIRD_PARTY_KEYWORDS.test(row.foldedText)) return [];
  return buildPrintedNames(domainName.replace(SURVEY_AFFIX_PATTERN, ''), 'website', row);
}

function findIssuerNames(row: LayoutRow, { headerRows, firstContactRowIndex }: ReceiptLayout): PrintedName[] {
  if (row.index < headerRows.length || THIRD_PARTY_KEYWORDS.test(row.foldedText)) return [];
  const distance = firstContactRowIndex - row.index;
  if (distance >= -1 && distance <= MAX_ISSUER_DISTANCE && !row.hasPrice) return findRowNames(row, 'issuer');
  return isCompanyName(row.text) ? findRowNames(row, 'issuer').filter(({ name }) => isCompanyName(name)) : [];
}

function findFooterNames(row: LayoutRow, layout: ReceiptLayout): PrintedName[] {
  const { rows, footerRowIndex, firstContactRowIndex, isLatinScript } = layout;
  if (row.index < footerRowIndex || THIRD_PARTY_KEYWORDS.test(row.foldedText)) return [];
  // A ticket machine prints its operator last, without an address.
  const isSignature =
    !isLatinScript && firstContactRowIndex === Infinity && rows.length - row.index <= SIGNATURE_ROW_COUNT;
  if (isSignature || isBranchName(row.text)) return findRowNames(row, 'footer');
  if (!BUSINESS_TYPE_KEYWORDS.test(row.foldedText)) return [];
  return findRowNames(row, 'footer').filter(({ name }) => BUSINESS_TYPE_KEYWORDS.test(foldText(name)));
}

/** Returns the names that their wording or an adjacent row marks as the store's, anywhere on the receipt. */
export function findMarkedNames(layout: ReceiptLayout): PrintedName[] {
  return layout.rows.flatMap((row) => [
    ...findCapturedNames(TRADING_NAME_PATTERNS, 'tradingName', row, layout),
    ...findCapturedNames(LABEL_PATTERNS, 'label', row, layout),
    ...findCapturedNames(GREETING_PATTERNS, 'greeting', row, layout),
    ...findCapturedNames(MENTION_PATTERNS, 'mention', row, layout),
    ...findIssuerNames(row, layout),
    ...findFooterNames(row, layout),
    ...findWebsiteNames(row),
  ]);
}
