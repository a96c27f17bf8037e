import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';

export function PanelButton(props: { icon: IconName; label: string; onPress: () => void }): ReactNode {
  return <IconButton color="onDark" background="imageControl" iconSize={20} {...props} />;
}
