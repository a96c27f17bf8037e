import type { ReactElement } from 'react';

import type { CapturedFile } from '@/services/imageCapture';

import { chooseFiles } from '../browser/chooseFiles';
import { fetchBlob } from '../browser/fileStore';
import { buildCapturedFile } from '../browser/imageCapture';

const SAMPLE_PDF_URI: string = require('../samples/en-invoice-two-pages.pdf');

export function ShareButtons({ onShare }: { onShare: (files: CapturedFile[]) => void }): ReactElement {
  async function shareSample(): Promise<void> {
    onShare([buildCapturedFile(new File([await fetchBlob(SAMPLE_PDF_URI)], 'invoice.pdf'))]);
  }

  async function shareChosenFiles(): Promise<void> {
    const files = await chooseFiles({ accept: '', multiple: true });
    if (files.length > 0) onShare(files.map(buildCapturedFile));
  }

  return (
    <div className="buttons">
      <button onClick={shareSample}>A sample PDF</button>
      <button onClick={shareChosenFiles}>Your files…</button>
      <button onClick={() => onShare([])}>A link</button>
    </div>
  );
}
