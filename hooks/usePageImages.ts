import { useState } from 'react';

import type { Page } from '@/domain/records';

import { useServices } from './useServices';

// Android reports an image's size after downscaling it to its view, so a tall first view keeps a long receipt's
// aspect ratio precise.
const INITIAL_ASPECT_RATIO = 0.25;

export interface PageImageState {
  uri: string;
  status: 'loading' | 'loaded' | 'missing';
  aspectRatio: number;
  /** `aspectRatio` is null when the image could not be loaded. */
  reportLoad: (aspectRatio: number | null) => void;
}

/** Returns a function that gives the state of a page's image. Records do not store an image's size. */
export function usePageImages(): (page: Page) => PageImageState {
  const { imageStorage } = useServices();
  const [aspectRatios, setAspectRatios] = useState<Record<string, number | null>>({});

  return ({ imageUri }) => {
    const aspectRatio = aspectRatios[imageUri];
    const loadStatus = aspectRatio === null ? 'missing' : 'loaded';
    return {
      uri: imageStorage.resolveUri(imageUri),
      status: aspectRatio === undefined ? 'loading' : loadStatus,
      aspectRatio: aspectRatio ?? INITIAL_ASPECT_RATIO,
      // A resized view loads again, and a differently rounded ratio would resize it again.
      reportLoad: (loadedRatio) =>
        setAspectRatios((current) => (current[imageUri] ? current : { ...current, [imageUri]: loadedRatio })),
    };
  };
}
