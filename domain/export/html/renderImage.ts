import type { ImageSize } from '@/domain/images';

export interface EmbeddedImage extends ImageSize {
  base64: string;
}

// About 56 mm, the width of the narrowest till paper.
const MIN_LEGIBLE_WIDTH = 200;
const COLUMN_COUNTS = [1, 2, 3, 4, 5, 6];
// Both are fractions of the image's width. A printed row that one column cuts is whole in the next.
const COLUMN_GAP = 0.05;
const COLUMN_OVERLAP = 0.08;

function getColumnsSize({ width, height }: ImageSize, columnCount: number): ImageSize {
  return {
    width: width * (columnCount + COLUMN_GAP * (columnCount - 1)),
    height: (height + width * COLUMN_OVERLAP * (columnCount - 1)) / columnCount,
  };
}

/** Returns the fewest columns in which `image` is legible in `box`, or else the count that makes it largest. */
function chooseColumnCount(image: ImageSize, box: ImageSize): number {
  const printedWidths = COLUMN_COUNTS.map((columnCount) => {
    const { width, height } = getColumnsSize(image, columnCount);
    return Math.min(MIN_LEGIBLE_WIDTH, image.width * Math.min(box.width / width, box.height / height));
  });
  return printedWidths.indexOf(Math.max(...printedWidths)) + 1;
}

/** A long receipt is cut into columns, which share one copy of its data. `id` must be unique in the document. */
export function renderImage(image: EmbeddedImage, box: ImageSize, id: string): string {
  const dataUri = `data:image/jpeg;base64,${image.base64}`;
  const columnCount = chooseColumnCount(image, box);
  if (columnCount === 1) return `<img src="${dataUri}" alt="">`;

  const { width, height } = getColumnsSize(image, columnCount);
  const columns = Array.from({ length: columnCount }, (_, columnIndex) => {
    const left = columnIndex * image.width * (1 + COLUMN_GAP);
    const top = columnIndex * (height - image.width * COLUMN_OVERLAP);
    const viewBox = `0 ${top} ${image.width} ${height}`;
    return `<svg x="${left}" width="${image.width}" height="${height}" viewBox="${viewBox}"><use href="#${id}"/></svg>`;
  });
  const definition = `<image id="${id}" width="${image.width}" height="${image.height}" href="${dataUri}"/>`;
  return `<svg viewBox="0 0 ${width} ${height}"><defs>${definition}</defs>${columns.join('')}</svg>`;
}
