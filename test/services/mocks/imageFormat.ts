// A mock image file is its properties as JSON, between JPEG's start-of-image and end-of-image markers.
export interface ImageProperties {
  format: 'jpeg' | 'heic';
  width: number;
  height: number;
  /** 6 means that the pixels need a clockwise rotation of 90 degrees. */
  exifOrientation?: 6;
  quality?: number;
}

export function encodeImage(overrides: Partial<ImageProperties> = {}): Uint8Array {
  const properties: ImageProperties = { format: 'jpeg', width: 1200, height: 2400, ...overrides };
  return Uint8Array.from([0xff, 0xd8, ...Buffer.from(JSON.stringify(properties)), 0xff, 0xd9]);
}

/** Throws when `bytes` did not come from `encodeImage`. */
export function decodeImage(bytes: Uint8Array): ImageProperties {
  return JSON.parse(Buffer.from(bytes.slice(2, -2)).toString());
}
