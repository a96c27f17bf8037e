import { createFakeNotifier, type FakeNotifier } from '@/test/fakes/fakeNotifier';

import { getParameter, setParameter, watchParameter } from './parameters';

/** Returns the fake notifier with `permission` stored in the `notifications` parameter, so that a reload keeps it. */
export function createNotifier(): FakeNotifier {
  const notifier = createFakeNotifier();
  watchParameter('scheduling', (value) => {
    notifier.schedulingError = value === 'fail' ? new Error('The preview has scheduling=fail') : null;
  });
  return Object.defineProperty(notifier, 'permission', {
    get: () => getParameter('notifications'),
    set: (permission: FakeNotifier['permission']) => setParameter('notifications', permission),
  });
}
