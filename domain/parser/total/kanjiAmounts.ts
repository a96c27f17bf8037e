// The index of each group is its value. The later forms are the formal ones, which cannot be altered by a stroke.
const DIGIT_GROUPS = ['〇零', '一壱壹', '二弐贰', '三参叁', '四肆', '五伍', '六陆', '七柒', '八捌', '九玖'];
// From a hundredth to a thousand. The currency's own name is the unit of 1.
const UNIT_GROUPS = ['分', '角', '円圓圆元', '十拾', '百佰', '千仟阡'];
const NUMERALS = `[${DIGIT_GROUPS.join('')}十拾百佰千仟阡万萬]`;

/** 金弐萬参千円也 or 陆拾柒圆捌角. The marks around it tell an amount from a name such as 百円ショップ. */
export const KANJI_AMOUNT_PATTERN = new RegExp(
  `(?<=[金額] ?)${NUMERALS}{1,15}[円圓]|${NUMERALS}{1,15}[円圓圆元](?:[也整正]|(?:零?${NUMERALS}[角分]){1,2})`,
  'g',
);

/** Returns the value, in major units, of a match of `KANJI_AMOUNT_PATTERN`. */
export function parseKanjiAmount(text: string): number {
  let [value, digits] = [0, 0];
  for (const character of text) {
    const digit = DIGIT_GROUPS.findIndex((group) => group.includes(character));
    const exponent = UNIT_GROUPS.findIndex((group) => group.includes(character)) - 2;
    // 十, 百 and 千 stand for one of themselves when no digit precedes them.
    if (exponent >= -2) value += (digits || Number(exponent > 0)) * 10 ** exponent;
    if ('万萬'.includes(character)) value = (value + digits) * 10_000;
    digits = digit < 0 ? 0 : digits * 10 + digit;
  }
  return value;
}
