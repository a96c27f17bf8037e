import { getPlan, setPlan } from './billing';
import { corruptFirstShard } from './keyValueStorage';
import { PARAMETER_NAMES, getParameter, parseParameter, setParameter } from './parameters';
import { replaceArchive } from './replaceArchive';

// Uses the Navigation API, because Playwright's fake clock removes the performance entries.
function isNewNavigation(): boolean {
  const navigationType = window.navigation?.activation?.navigationType;
  return navigationType === 'push' || navigationType === 'replace';
}

/** Moves the parameters out of the URL, and applies those that change stored data, so that a reload does not repeat them. */
export async function applyUrlParameters(): Promise<void> {
  const url = new URL(location.href);
  const dataSetName = parseParameter('data', url.searchParams.get('data'));
  const requestedPlan = parseParameter('plan', url.searchParams.get('plan'));
  const plan = requestedPlan ?? getPlan();

  if (isNewNavigation()) sessionStorage.clear();
  // A user with stored deadlines has already answered the permission prompt.
  if (dataSetName && plan !== 'free') setParameter('notifications', 'granted');
  for (const name of PARAMETER_NAMES) {
    const text = url.searchParams.get(name);
    const value = parseParameter(name, text);
    if (value) setParameter(name, value);
    else if (text !== null) console.warn(`Ignored the unsupported URL parameter ${name}=${text}`);
    url.searchParams.delete(name);
  }

  if (dataSetName) await replaceArchive(dataSetName, { hasDeadlines: plan !== 'free' });
  if (dataSetName || requestedPlan) await setPlan(plan);
  if (getParameter('storage') === 'corrupt') {
    await corruptFirstShard();
    setParameter('storage', 'ok');
  }
  history.replaceState(null, '', url);
}
