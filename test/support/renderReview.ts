import { buildLines } from '@/test/domain/parser/receiptFixtures';
import { buildDraft } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';

import { renderApp, type RenderOptions } from './renderApp';

interface ReviewOptions extends RenderOptions {
  /** The recognized rows, in the notation of `buildLines`. By default: みどり青果店, 2025-03-04, ¥1,280. */
  rows?: string[];
  /** The number of one-page drafts, when `drafts` is not given. */
  draftCount?: number;
}

/** Launches the app in Review, with stored drafts. */
export function renderReview({
  rows,
  draftCount = 1,
  configureServices,
  ...options
}: ReviewOptions = {}): Promise<FakeServices> {
  return renderApp({
    initialUrl: '/review',
    drafts: Array.from({ length: draftCount }, () => buildDraft()),
    ...options,
    configureServices(services) {
      if (rows) services.recognizer.lines = buildLines(rows);
      configureServices?.(services);
    },
  });
}
