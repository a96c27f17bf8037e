import { File } from 'expo-file-system';

import { deviceState } from './deviceState';
import { decodeImage } from './imageFormat';

export const textRecognizerMock = {
  recognizeText: jest.fn(async (imageUri: string) => {
    const { width, height } = decodeImage(new File(imageUri).bytesSync());
    return { imageWidth: width, imageHeight: height, lines: deviceState.recognizedLines };
  }),
};
