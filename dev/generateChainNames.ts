import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CJK_PATTERN, compileKeywords, foldText, normalizeText } from '@/domain/parser/text';

interface Brand {
  locationSet: { include?: unknown[] };
  tags: Record<string, string | undefined>;
}

const OUTPUT_DIRECTORY = 'assets/chains';
// 001 is the code of the world.
const REGION_CODES_BY_MARKET = { world: ['001'], japanese: ['jp'], chinese: ['cn'], english: ['us', 'ca', 'gb', 'au'] };
// Businesses that give receipts. A mall is only the location of a store.
const CATEGORY_PATTERN =
  /^brands\/(?:shop\/(?!mall$|car$|money_lender$)|tourism\/[hm]otel$|amenity\/(?:bar|cafe|car_rental|car_wash|cinema|fast_food|fuel|ice_cream|internet_cafe|karaoke_box|parking|pharmacy|post_office|pub|restaurant)$)/;
const NAME_TAGS = ['brand', 'name', 'brand:en', 'name:en', 'brand:ja', 'name:ja', 'short_name'];
// Japanese, Chinese or Latin script. Two Latin letters are more often OCR noise than a name.
const NAME_PATTERN = /^(?![A-Z\d]{0,2}$|\d+$|.$)[A-Z\dぁ-ー々一-鿿]+$/;
// Chains whose names a receipt more often prints as a label, a location, a person or a product.
const AMBIGUOUS_NAMES = compileKeywords({
  whole: `Alice, Alliance, Amber, Applied, Attendant, Avail, Avenue, Away, Bell, Benefit, Bento, Best, Birthday, Bonjour,
    Burlington, Casino, Castle, Central, Certified, City, Clark, Columbia, Consume, Cook, Crown, Debra, Dennis, Diesel,
    Discovery, Dish, Edition, Element, Emma, Enterprise, Expert, Express, Game, Garage, Gate, George, Global, Half Price,
    Hampton, Holiday, Home, House, International, Islands, Jared, Jones, Laura, Liberty, Lincoln, Man, Margaritas, Max,
    Mini, National, Nectar, Next, Notes, Office, Only, Optimum, Paul, Piccadilly, Point S, Premier, Renaissance, Reserved,
    Seat, Select, Shoppers, Smart, Springfield, Tab, Three, Tortilla, United, Village, Warehouse, Wash, Welcome,
    Windsor, Winners, Market Street, Green Tea, SoftBank, 中国移动, 中国联通, 中国电信, シティ, 宝くじ, 售票处`,
});
// Receipts shorten The Home Depot to Home Depot, and Chili's Grill to Chili's.
const OPTIONAL_WORD_PATTERN = /^The (?=\S+ )|(?<='s|-\w+) (?:Burgers?|Coffee|Grill|Market|Pizza|Restaurant)$/;

function listNames(brands: Brand[], regionCodes: string[]): string[] {
  const isInRegion = (location: unknown): boolean => regionCodes.includes(String(location).replace(/[-.].*/, ''));
  return brands
    .filter(({ locationSet }) => locationSet.include?.some(isInRegion))
    .flatMap(({ tags }) => NAME_TAGS.flatMap((tag) => tags[tag]?.split(';') ?? []))
    .map(normalizeText)
    .map((name) => (CJK_PATTERN.test(name) ? name : name.normalize('NFD').replace(/\p{M}/gu, '')))
    .flatMap((name) => [name, name.replace(OPTIONAL_WORD_PATTERN, '')])
    .filter((name) => NAME_PATTERN.test(foldText(name)) && !AMBIGUOUS_NAMES.test(foldText(name)));
}

/** Keeps the first of the names that fold to the same text. */
function removeDuplicates(names: string[]): string[] {
  return [...new Map([...names].reverse().map((name) => [foldText(name), name])).values()].sort();
}

const packageDirectory = process.argv[2];
if (!packageDirectory) {
  console.error('Usage: npm run generate:chains -- PACKAGE_DIRECTORY (of name-suggestion-index)');
  process.exit(2);
}

const { nsi: categories } = JSON.parse(readFileSync(path.join(packageDirectory, 'dist/json/nsi.min.json'), 'utf8')) as {
  nsi: Record<string, { items: Brand[] }>;
};
const brands = Object.entries(categories).flatMap(([category, { items }]) =>
  CATEGORY_PATTERN.test(category) ? items : [],
);
const markets = Object.entries(REGION_CODES_BY_MARKET).map(([market, regionCodes]) => [
  market,
  removeDuplicates(listNames(brands, regionCodes)).join('|'),
]);
writeFileSync(path.join(OUTPUT_DIRECTORY, 'names.json'), `${JSON.stringify(Object.fromEntries(markets), null, 2)}\n`);
copyFileSync(path.join(packageDirectory, 'LICENSE.md'), path.join(OUTPUT_DIRECTORY, 'LICENSE.md'));
