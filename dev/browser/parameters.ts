import { LANGUAGES } from '@/domain/records';

/** The first value of each parameter is its default. */
export const PARAMETER_VALUES = {
  data: ['empty', '1', '7', '10', 'year', '10000', 'awkward', 'manyTags'],
  plan: ['free', 'pro', 'lost'],
  language: ['browser', ...LANGUAGES],
  billing: ['succeed', 'cancel', 'refuse', 'slow', 'unreachable', 'pending', 'refund'],
  billingPlatform: ['appStore', 'googlePlay'],
  camera: ['granted', 'denied', 'unavailable'],
  photos: ['granted', 'denied'],
  notifications: ['undetermined', 'granted', 'denied'],
  scheduling: ['ok', 'fail'],
  authentication: ['succeed', 'cancel', 'fail', 'noPasscode'],
  storage: ['ok', 'full', 'readFailure', 'corrupt', 'newer'],
  ocr: ['ok', 'slow', 'fail', 'hang'],
  pdfText: ['embedded', 'none'],
  scanCount: ['1', '2', '3', '4', '5', '6', '7', '8', '9', '10'],
  insets: ['none', 'phone'],
} as const;

export type ParameterName = keyof typeof PARAMETER_VALUES;
export type ParameterValue<Name extends ParameterName> = (typeof PARAMETER_VALUES)[Name][number];

export const PARAMETER_NAMES = Object.keys(PARAMETER_VALUES) as ParameterName[];

/** Returns undefined when `text` is not a value of the parameter. */
export function parseParameter<Name extends ParameterName>(
  name: Name,
  text: string | null,
): ParameterValue<Name> | undefined {
  const values: readonly ParameterValue<Name>[] = PARAMETER_VALUES[name];
  return values.find((value) => value === text);
}

// sessionStorage outlasts the router's URL changes, and the panel and the app's iframe share it.
export function getParameter<Name extends ParameterName>(name: Name): ParameterValue<Name> {
  return parseParameter(name, sessionStorage.getItem(name)) ?? PARAMETER_VALUES[name][0];
}

export function setParameter<Name extends ParameterName>(name: Name, value: ParameterValue<Name>): void {
  sessionStorage.setItem(name, value);
}

/** Calls `listener` now, and whenever the panel changes the parameter. */
export function watchParameter<Name extends ParameterName>(
  name: Name,
  listener: (value: ParameterValue<Name>) => void,
): void {
  listener(getParameter(name));
  addEventListener('storage', ({ key }) => {
    if (key === name) listener(getParameter(name));
  });
}
