import { getImagePath } from '@/domain/paths';
import { buildLines } from '@/test/domain/parser/receiptFixtures';
import { generateSequentialId } from '@/test/fakes/builders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { buildImageBytes } from '@/test/fakes/fakeImageStorage';

import { pressButton } from './events';
import { renderApp, type RenderOptions } from './renderApp';

interface ReviewOptions extends RenderOptions {
  /** The recognized rows, in the notation of `buildLines`. By default: みどり青果店, 2025-03-04, ¥1,280. */
  rows?: string[];
  draftCount?: number;
}

/** Launches the app with stored drafts, and opens them in Review. */
export async function renderReview({
  rows,
  draftCount = 1,
  configureServices,
  ...options
}: ReviewOptions = {}): Promise<FakeServices> {
  function addDrafts(services: FakeServices): void {
    for (let draftIndex = 0; draftIndex < draftCount; draftIndex += 1) {
      services.imageStorage.files.set(getImagePath(generateSequentialId()), buildImageBytes('draft'));
    }
    if (rows) services.recognizer.lines = buildLines(rows);
    configureServices?.(services);
  }

  const services = await renderApp({ ...options, configureServices: addDrafts });
  await pressButton('Review now');
  return services;
}
