import type { IconName } from '@/components/ui/Icon';
import type { DeadlineKind } from '@/domain/records';

export const DEADLINE_ICONS: Record<DeadlineKind, IconName> = {
  return: 'keyboard-return',
  warranty: 'shield-check-outline',
};
