import '@/test/services/mocks/mockDeviceLibraries';

import groceryLines from '@/dev/samples/ja-grocery.json';
import type { OcrLine } from '@/domain/parser/types';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { deviceState } from '@/test/services/mocks/deviceState';
import { listFilePaths } from '@/test/services/mocks/fileSystem';
import { pressButton } from '@/test/support/events';
import { captureFrom } from '@/test/support/flows';
import { getRowTexts } from '@/test/support/queries';
import { relaunchApp, renderAppWithServices } from '@/test/support/renderApp';

test('scans, saves and reloads a receipt on the device services', async () => {
  deviceState.recognizedLines = groceryLines as OcrLine[];
  await renderAppWithServices(createDeviceServices());

  await captureFrom('Scan');
  await pressButton('Save');

  expect(listFilePaths()).toEqual([
    expect.stringMatching(/^Documents\/images\/[\da-f-]{36}\.jpg$/),
    expect.stringMatching(/^Documents\/thumbnails\/[\da-f-]{36}\.jpg$/),
  ]);

  await relaunchApp(createDeviceServices());

  expect(getRowTexts()).toEqual([['みどり青果店', '¥1,280', 'Tue, Mar 4']]);
});
