import { isAddress } from '../address';
import { findChainName } from './chains';
import { findHeaderNames } from './headerNames';
import { endsInBusinessType, THIRD_PARTY_KEYWORDS } from './keywords';
import { hasPrice, type ReceiptLayout } from './layout';
import { findMalaysianCompany } from './malaysia';
import { isBranchName, isCompanyName } from './nameKinds';
import { findPhraseNames, type PrintedName } from './nameText';
import { findLabelledName, SELLER_LABEL_PATTERN } from './parties';
import { headsAddressBlock } from './position';
import { buildRow, type Row } from '../rows';
import { buildPhrase, type Cell } from '../rows/phrases';
import { foldText } from '../text';

// Each pattern captures the name. An empty capture means that the name is on the next row.
const PAYEE_PATTERNS = [
  /(?:PAYABLE|YOU (?:PAID|SENT) .{4,26}) TO:? (.+)/i,
  /(?:付款|转账)-转?给(.+)/,
  /([^ :]{2,}(?:旗舰|专营|专卖)店)\W*$/,
  /^(.+)(?:に|への)お?支払い$/,
  /\b(?:T\/AS? |T\/A|TRADING ?AS\b|D\/?B\/?A\b)[ :]*(.+)/i,
];
const GREETING_PATTERNS = [
  /WELCOME ?TO ?([^!]*)/i,
  /FOR ?(?:(?:SHOPPING|DINING|EATING|STAYING|RIDING|ORDERING) ?(?:AT|WITH|FROM)|CHOOSING|VISITING) ?([^!,.]*)/i,
  /FOR SHOPPING ([^!,.]+)/i,
  /欢迎(?:光临|惠顾)([^!,。]+)/,
  /^(?:本日は|毎度|いつも|この度は)?、?(.+?)[をにへ](?:ご利用|ご来店|お越し)(?:いただ|頂|賜|くださり|下さり)/,
];
// A store advertises its own app and membership, and is the subject of its notices.
const NOTICE_PATTERNS = [
  /(?:^|\bthe )((?:[A-Z][\w'&.-]* ){1,3}?)(?:App|Rewards|Loyalty)\b/,
  /^(.{3,30}?) ?(?:reserves ?the|values ?your|appreciates ?your|is ?not ?responsible|is ?hiring)/i,
  /(?:©|copyright)[-\d ,©]*([A-Z][\w&' ]+?)(?:[.,]| all rights|$)/i,
  /^\P{L}*([ァ-ー一-鿿A-Za-z]{3,12}?)の?(?:公式|アプリ)/u,
];
// A survey site's domain is the store's name with an affix.
const WEBSITE_PATTERNS = [
  /(?<![A-Z\d-])(?:WWW|TELL|TALKTO)?([A-Z][A-Z\d-]{2,}?)-?(?:FEEDBACK|SURVEY|LISTENS|CARES|EXPERIENCE)? ?\. ?(?:COM|CO\.[A-Z]{2}|CA|JP|CN)\b/i,
];
const NON_NAME_START_PATTERN = /^(?:US|HERE|TODAY|JOIN|MANAGEMENT|MOBILE)\b|^Y?OUR|^当/i;
const FAPIAO_PARTY_PATTERN = /(?<![目务品物] ?名? ?|[方位户]名?)(?:名 ?称 ?:?|称 ?:) ?(?=((?:\S ){3,}\S|\S*))/g;
// The issuer's name is at most this many rows above its address or phone number, or on the row below.
const MAX_ISSUER_DISTANCE = 3;
// Each name is searched for in every row, so their number is limited.
const MAX_SOURCE_NAME_COUNT = 12;

function findCapturedNames(patterns: RegExp[], rows: Row[]): PrintedName[] {
  return rows.flatMap((row, index) => {
    const text = patterns.map((pattern) => pattern.exec(row.text)).find(Boolean)?.[1];
    if (text === undefined) return [];
    const phrase = text === '' ? rows[index + 1]?.phrases[0] : { ...buildPhrase(row.cells, row.index), text };
    return phrase && !NON_NAME_START_PATTERN.test(phrase.text) ? findPhraseNames(phrase) : [];
  });
}

function findSellerNames(layout: ReceiptLayout): PrintedName[] {
  return layout.rows
    .flatMap(({ phrases }) => phrases.filter(({ text }) => SELLER_LABEL_PATTERN.test(text)))
    .flatMap((label) => findLabelledName(label, SELLER_LABEL_PATTERN, layout.rows, layout).flatMap(findPhraseNames));
}

/** A 发票 labels both parties 名称, and prints the seller below the buyer or to its right. */
function findFapiaoSeller({ rows, currency }: ReceiptLayout): PrintedName[] {
  const parties = (currency === 'CNY' ? rows : []).flatMap(({ text, cells, index }) =>
    [...text.matchAll(FAPIAO_PARTY_PATTERN)].map(([, name = '']) => ({ ...buildPhrase(cells, index), text: name })),
  );
  return parties.slice(1).flatMap(findPhraseNames).slice(0, 1);
}

/** Stands in for `findFapiaoSeller` when OCR lost the labels, which are in faint type. */
function findLastChineseBusiness({ currency, medium }: ReceiptLayout, ownRows: Row[]): PrintedName[] {
  const phrases = currency === 'CNY' && medium === 'document' ? ownRows.flatMap((row) => row.phrases) : [];
  const businesses = phrases.filter(({ text }) => isCompanyName(text) || /.{4}(?:店|商行|经营部|户\))$/.test(text));
  return businesses.flatMap(findPhraseNames).slice(-1);
}

/** Returns the names below the header with a legal form or beside an address, and the businesses in the footer. */
function findIssuerNames(layout: ReceiptLayout, ownRows: Row[]): PrintedName[] {
  const lastPriceRowIndex = layout.rows.findLast(hasPrice)?.index ?? Infinity;
  const phrases = ownRows.flatMap((row) => {
    const distance = layout.contactRowIndex - row.index;
    if (row.index < layout.headerRows.length) return [];
    if (distance >= -1 && distance <= MAX_ISSUER_DISTANCE && !hasPrice(row)) return row.phrases;
    // A Latin footer advertises other businesses.
    const isFooter = row.index > lastPriceRowIndex && !layout.isLatinScript;
    if (isFooter && (isBranchName(row.text) || endsInBusinessType(row.text))) return row.phrases;
    return row.phrases.filter((phrase) => isCompanyName(phrase.text) || headsAddressBlock(phrase, layout));
  });
  return phrases.flatMap(findPhraseNames);
}

/** Returns the chains that are named outside the list of items. */
function findMentionedChains({ rows, chains }: ReceiptLayout, ownRows: Row[]): PrintedName[] {
  const [firstIndex = 0, lastIndex = -1] = [rows.find(hasPrice)?.index, rows.findLast(hasPrice)?.index];
  return ownRows.flatMap(({ text, cells, index }) => {
    const name = index < firstIndex || index > lastIndex ? findChainName(text, chains) : undefined;
    return name && !isAddress(text) ? findPhraseNames({ ...buildPhrase(cells, index), text: name }) : [];
  });
}

/** Leaves out the text about third parties, and the whole of a payment screen with its advertisements. */
function findOwnRows({ rows, medium }: ReceiptLayout): Row[] {
  if (medium === 'paymentScreen') return [];
  const isOwn = ({ text }: Row | Cell): boolean => !THIRD_PARTY_KEYWORDS.test(foldText(text));
  return medium === 'slip' ? rows.filter(isOwn) : rows.map(({ cells, index }) => buildRow(cells.filter(isOwn), index));
}

/** A label states that a name is the store's, a position suggests it, and a mention can be of any business. */
type SourceKind = 'label' | 'position' | 'mention';
type NameFinder = (layout: ReceiptLayout, ownRows: Row[]) => PrintedName[];

/** The ways in which a receipt names its store. A name starts with the weight of its source. */
export const NAME_SOURCES = {
  malaysianCompany: { weight: 16, kind: 'label', find: findMalaysianCompany },
  fapiaoSeller: { weight: 12, kind: 'label', find: findFapiaoSeller },
  payee: { weight: 9, kind: 'label', find: ({ rows }) => findCapturedNames(PAYEE_PATTERNS, rows) },
  sellerLabel: { weight: 8, kind: 'label', find: findSellerNames },
  lastChineseBusiness: { weight: 7, kind: 'label', find: findLastChineseBusiness },
  greeting: { weight: 4.5, kind: 'label', find: (_, ownRows) => findCapturedNames(GREETING_PATTERNS, ownRows) },
  header: { weight: 3, kind: 'position', find: findHeaderNames },
  issuer: { weight: 3, kind: 'position', find: findIssuerNames },
  website: { weight: 2.5, kind: 'mention', find: (_, ownRows) => findCapturedNames(WEBSITE_PATTERNS, ownRows) },
  notice: { weight: 3, kind: 'mention', find: (_, ownRows) => findCapturedNames(NOTICE_PATTERNS, ownRows) },
  chainMention: { weight: -3, kind: 'mention', find: findMentionedChains },
} satisfies Record<string, { weight: number; kind: SourceKind; find: NameFinder }>;

type NameSource = keyof typeof NAME_SOURCES;
export type SourcedName = PrintedName & { source: NameSource; weight: number; kind: SourceKind };

/** Returns the names of all sources from top to bottom. */
export function findPrintedNames(layout: ReceiptLayout): SourcedName[] {
  const ownRows = findOwnRows(layout);
  const names = (Object.keys(NAME_SOURCES) as NameSource[]).flatMap((source) => {
    const sourceNames = NAME_SOURCES[source].find(layout, ownRows).slice(0, MAX_SOURCE_NAME_COUNT);
    return sourceNames.map((name) => ({ ...name, ...NAME_SOURCES[source], source }));
  });
  return names.sort((first, second) => first.rowIndex - second.rowIndex);
}
