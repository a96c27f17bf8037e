import groceryLines from '@/dev/samples/ja-grocery.json';
import type { OcrLine } from '@/domain/parser/types';
import type { Recognizer, Script } from '@/services/recognizer';

export interface FakeRecognizer extends Recognizer {
  /** By default the ja-grocery sample: みどり青果店, 2025-03-04, ¥1,280. */
  lines: OcrLine[];
  /** Overrides `lines` for one script. */
  linesByScript: Partial<Record<Script, OcrLine[]>>;
  /** While set, `recognizeText` rejects with it. */
  error: Error | null;
  requests: { imageUri: string; script: Script }[];
}

export function createFakeRecognizer(): FakeRecognizer {
  const recognizer: FakeRecognizer = {
    lines: groceryLines as OcrLine[],
    linesByScript: {},
    error: null,
    requests: [],

    async recognizeText(imageUri, script) {
      recognizer.requests.push({ imageUri, script });
      if (recognizer.error) throw recognizer.error;
      return { imageWidth: 970, imageHeight: 1590, lines: recognizer.linesByScript[script] ?? recognizer.lines };
    },
  };
  return recognizer;
}
