import { use, type ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';
import { OverlayTitleRefContext } from './overlayContexts';

// The system enlarges headings less than body text. A larger title would leave a small phone no room for the content.
const MAX_TITLE_FONT_SCALE = 1.5;

/** The heading that receives the screen reader's focus when its overlay becomes the top one. */
export function OverlayTitle(props: AppTextProps): ReactNode {
  return (
    <AppText
      ref={use(OverlayTitleRefContext)}
      role="heading"
      variant="heading"
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      {...props}
    />
  );
}
