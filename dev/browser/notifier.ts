import { createFakeNotifier, type FakeNotifier } from '@/test/fakes/fakeNotifier';

import { getParameter, setParameter } from './parameters';

/** Returns the fake notifier with `permission` stored in the `notifications` parameter, so that a reload keeps it. */
export function createNotifier(): FakeNotifier {
  return Object.defineProperty(createFakeNotifier(), 'permission', {
    get: () => getParameter('notifications'),
    set: (permission: FakeNotifier['permission']) => setParameter('notifications', permission),
  });
}
