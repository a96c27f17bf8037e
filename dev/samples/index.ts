import type { ImageSize } from '@/domain/images';
import type { OcrLine } from '@/domain/parser/types';

interface Sample {
  /** Metro's value for an image asset on the web. */
  image: ImageSize & { uri: string };
  /** The lines as printed, with their positions. */
  lines: OcrLine[];
  /** The PDF whose only page is `image`. */
  pdfUri?: string;
}

/** In the order in which Scan returns them. */
export const PAPER_SAMPLE_NAMES = [
  'ja-grocery',
  'ja-electronics',
  'ja-cafe',
  'ja-books',
  'en-hardware',
  'ja-drugstore',
  'zh-supermarket',
] as const;
export const SAMPLE_NAMES = [...PAPER_SAMPLE_NAMES, 'ja-online-order'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

export const SAMPLES: Record<SampleName, Sample> = {
  'ja-grocery': { image: require('./ja-grocery.jpg'), lines: require('./ja-grocery.json') },
  'ja-electronics': { image: require('./ja-electronics.jpg'), lines: require('./ja-electronics.json') },
  'ja-cafe': { image: require('./ja-cafe.jpg'), lines: require('./ja-cafe.json') },
  'ja-books': { image: require('./ja-books.jpg'), lines: require('./ja-books.json') },
  'en-hardware': { image: require('./en-hardware.jpg'), lines: require('./en-hardware.json') },
  'ja-drugstore': { image: require('./ja-drugstore.jpg'), lines: require('./ja-drugstore.json') },
  'zh-supermarket': { image: require('./zh-supermarket.jpg'), lines: require('./zh-supermarket.json') },
  'ja-online-order': {
    image: require('./ja-online-order.jpg'),
    lines: require('./ja-online-order.json'),
    pdfUri: require('./ja-online-order.pdf'),
  },
};

export function findSampleName(imageUri: string): SampleName | undefined {
  return SAMPLE_NAMES.find((name) => SAMPLES[name].image.uri === imageUri);
}
