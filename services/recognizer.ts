import type { OcrLine } from '@/domain/parser/types';

/** Both scripts also read Latin text. */
export type Script = 'japanese' | 'chinese';

export interface RecognizedText {
  imageWidth: number;
  imageHeight: number;
  lines: OcrLine[];
}

export interface Recognizer {
  /** `imageUri` is an upright JPEG. */
  recognizeText(imageUri: string, script: Script): Promise<RecognizedText>;
}
