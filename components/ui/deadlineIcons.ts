import type { DeadlineKind } from '@/domain/records';

import type { IconName } from './Icon';

export const DEADLINE_ICONS: Record<DeadlineKind, IconName> = {
  return: 'keyboard-return',
  warranty: 'shield-check-outline',
};
