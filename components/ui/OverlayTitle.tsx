import { use, type ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';
import { OverlayTitleRefContext } from './overlayContexts';

/** The heading that receives the screen reader's focus when its overlay becomes the top one. */
export function OverlayTitle(props: AppTextProps): ReactNode {
  return <AppText ref={use(OverlayTitleRefContext)} role="heading" variant="heading" {...props} />;
}
