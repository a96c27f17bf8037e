import { TextRecognizer } from '@/modules/text-recognizer';
import type { Recognizer } from '@/services/recognizer';

export const recognizer: Recognizer = {
  recognizeText(imageUri, script) {
    return TextRecognizer.recognizeText(imageUri, script);
  },
};
