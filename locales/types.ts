import type { en } from './en';

/** The English keys without their `_one` forms, which Japanese and Chinese do not have. */
export type Translation = {
  [Group in keyof typeof en]: Record<Exclude<keyof (typeof en)[Group], `${string}_one`>, string>;
};
