import './mocks/mockDeviceLibraries';

import { recognizer } from '@/services/device/recognizer';

import { writeContainerFile } from './mocks/fileSystem';
import { encodeImage } from './mocks/imageFormat';
import { textRecognizerMock } from './mocks/localModules';

test.each(['japanese', 'chinese'] as const)("returns the native module's result for script=%s", async (script) => {
  const imageUri = writeContainerFile('Documents/images/a.jpg', encodeImage({ width: 800, height: 2000 }));

  const recognizedText = await recognizer.recognizeText(imageUri, script);

  expect(textRecognizerMock.recognizeText).toHaveBeenCalledWith(imageUri, script);
  expect(recognizedText).toEqual({ imageWidth: 800, imageHeight: 2000, lines: [] });
});
