import { compileKeywords } from '../text';
import type { LayoutRow, ReceiptLayout } from './layout';
import { isCompanyName } from './nameText';
import { buildPrintedNames, findRowNames, type NameSource, type PrintedName } from './printedName';

// Each pattern captures the name. An empty capture means that the name is on the next row.
const LABEL_PATTERNS = [
  /^\W?(?:ご利用)?(?:加盟店名?|店舗?名|事業者名称?|発行者)(?:[ /(]*MERCHANT(?: NAME)?)?[\]】) :]*(.*)/i,
  /(?:(?:商户|商家|门店|店铺|商店|单位|销售方)名称?|收款单位)(?:[ /(]*MERCHANT(?: NAME)?)?[\]】) :]*(.*)/i,
  /^(?:MERCHANT(?: NAME)?|STORE NAME|SOLD BY) ?: ?(.*)/i,
];
const GREETING_PATTERNS = [
  /WELCOME ?TO ?([^!]*)/i,
  /FOR ?(?:(?:SHOPPING|DINING|EATING|STAYING) ?(?:AT|WITH)|CHOOSING|VISITING) ?([^!,.]*)/i,
  /FOR SHOPPING ([^!,.]+)/i,
  /^(.+) (?:RESERVES THE RIGHT|(?:LOYALTY|REWARDS) PROGRAM$)/i,
  /欢迎(?:光临|惠顾)([^!,。]+)/,
  /^(?:本日は|毎度|いつも|この度は)?、?(.+?)[をにへ](?:ご利用|ご来店|お越し)(?:いただ|頂|賜|くださり|下さり)/,
];
const NON_NAME_START_PATTERN = /^(?:US|HERE|TODAY|OUR|YOUR|JOIN)\b|^当/i;

const DOMAIN_NAME_PATTERN = /(?<![A-Z\d-])([A-Z][A-Z\d-]{2,}) ?\. ?(?:COM|CO\.[A-Z]{2}|CA|JP|CN)\b/i;
// A survey site's domain is the store's name with one of these.
const SURVEY_AFFIX_PATTERN =
  /^(?:WWW|TELL|TALKTO|INFORM|SURVEY)-?|-?(?:FEEDBACK|SURVEY|LISTENS|CARES|EXPERIENCE|VIEWS)$/gi;
const THIRD_PARTY_KEYWORDS = compileKeywords({
  anywhere: `gmail, yahoo, hotmail, outlook, icloud, facebook, instagram, twitter, yelp, tripadvisor, google,
    powered by, .gov.cn, カード, ペイメント, 銀行, 印刷, 购买方`,
});
// The issuer's name is at most this many rows above its address or phone number, or on the row below.
const MAX_ISSUER_DISTANCE = 3;

function findCapturedNames(
  patterns: RegExp[],
  source: NameSource,
  row: LayoutRow,
  nextRow: LayoutRow | undefined,
): PrintedName[] {
  const capturedText = patterns.map((pattern) => pattern.exec(row.text)).find(Boolean)?.[1];
  if (capturedText === undefined) return [];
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

/** Returns the names that a label, a greeting, a website, a legal form or an address marks anywhere on the receipt. */
export function findMarkedNames(layout: ReceiptLayout): PrintedName[] {
  return layout.rows.flatMap((row) => [
    ...findCapturedNames(LABEL_PATTERNS, 'label', row, layout.rows[row.index + 1]),
    ...findCapturedNames(GREETING_PATTERNS, 'greeting', row, layout.rows[row.index + 1]),
    ...findIssuerNames(row, layout),
    ...findWebsiteNames(row),
  ]);
}
