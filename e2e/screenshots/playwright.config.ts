import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '../../domain/records';
import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const projects = LANGUAGES.flatMap((language) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      metadata: { language },
      use: { colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
);

export default defineConfig({ ...baseConfig, testDir: '.', testIgnore: [], projects });
