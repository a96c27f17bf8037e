import { formatAmountText, parseAmount, parseUnsignedAmount } from './money';
import type { Recognition, RecognizedField } from './recognition';
import type { ReceiptFormValues, Tag } from './records';
import { findTagByName, resolveTagNames } from './tags';

interface TagChoice extends Pick<Tag, 'name' | 'color'> {
  isSelected: boolean;
}

/** Returns the candidates of `field` except `currentValue`. A confident field has none. */
export function listAlternatives<Value>(
  field: RecognizedField<Value> | null | undefined,
  currentValue: Value | null,
): Value[] {
  if (!field || field.isConfident) return [];
  return [field.value, ...field.alternatives].filter((value) => value !== currentValue);
}

/** Returns the other printed numbers as minor units of the chosen `currency`, without those that it cannot hold. */
export function listAmountAlternatives(
  recognition: Recognition,
  { amountText, currency }: Pick<ReceiptFormValues, 'amountText' | 'currency'>,
): number[] {
  return listAlternatives(recognition.totalMinor, null)
    .flatMap((printedMinor) => parseAmount(formatAmountText(printedMinor, recognition.currency), currency) ?? [])
    .filter((totalMinor) => totalMinor !== parseUnsignedAmount(amountText, currency));
}

/** Returns each of `offeredNames` and `selectedNames` once, with the spelling and colour that its tag has or will get. */
export function listTagChoices(tags: Tag[], offeredNames: string[], selectedNames: string[]): TagChoice[] {
  const { createdTags } = resolveTagNames(tags, [...selectedNames, ...offeredNames], () => '');
  const findTags = (names: string[]): Tag[] =>
    names.flatMap((name) => findTagByName(tags, name) ?? findTagByName(createdTags, name) ?? []);
  const selectedTags = findTags(selectedNames);
  return [...new Set([...findTags(offeredNames), ...selectedTags])].map((tag) => ({
    name: tag.name,
    color: tag.color,
    isSelected: selectedTags.includes(tag),
  }));
}
