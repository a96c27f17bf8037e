/** The English keys without their `_one` forms, which Japanese and Chinese do not have. */
type Translation<Key extends string> = Record<Exclude<NoInfer<Key>, `${string}_one`>, string>;

interface MessageGroup<Key extends string> {
  en: Record<Key, string>;
  ja: Translation<Key>;
  'zh-Hans': Translation<Key>;
}

/** Makes a missing or extra key in a translation a type error. */
export function defineMessages<Key extends string>(messageGroup: MessageGroup<Key>): MessageGroup<Key> {
  return messageGroup;
}
