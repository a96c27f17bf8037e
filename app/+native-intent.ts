const SHARE_URL_PATTERN = /^\w+:\/\/expo-sharing\b/;

/** A share opens hikae://expo-sharing, which is not a route. Null keeps the open screen, so that no form is lost. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!SHARE_URL_PATTERN.test(path)) return path;
  return initial ? '/' : null;
}
