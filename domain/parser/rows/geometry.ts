import type { BoundingBox, OcrLine, Point } from '../types';

/** An OCR line in coordinates that are rotated so that the receipt's text is horizontal. */
export interface LineBox {
  line: OcrLine;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  /** The slope of the surrounding text after the rotation; non-zero where the paper is curled or in perspective. */
  slope: number;
}

// The local slope is taken from this many lines above and below a line.
const SLOPE_NEIGHBOR_COUNT = 6;

export function getBoundingBox(lines: OcrLine[]): BoundingBox {
  const points = lines.flatMap((line) => line.cornerPoints);
  const [xValues, yValues] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns `line` with its corner points moved to the given fractions of its width. */
export function sliceLine(line: OcrLine, startRatio: number, endRatio: number): OcrLine {
  const [topLeft, topRight, bottomRight, bottomLeft] = line.cornerPoints;
  const getTop = (ratio: number): Point => interpolatePoint(topLeft, topRight, ratio);
  const getBottom = (ratio: number): Point => interpolatePoint(bottomLeft, bottomRight, ratio);
  return { ...line, cornerPoints: [getTop(startRatio), getTop(endRatio), getBottom(endRatio), getBottom(startRatio)] };
}

function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  const clampedRatio = Math.min(Math.max(ratio, 0), 1);
  return { x: start.x + (end.x - start.x) * clampedRatio, y: start.y + (end.y - start.y) * clampedRatio };
}

export function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Returns the vector from the middle of the line's left edge to the middle of its right edge. */
function getTextVector({ cornerPoints: [topLeft, topRight, bottomRight, bottomLeft] }: OcrLine): Point {
  const [start, end] = [interpolatePoint(topLeft, bottomLeft, 0.5), interpolatePoint(topRight, bottomRight, 0.5)];
  return { x: end.x - start.x, y: end.y - start.y };
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

function sumPoints(points: Point[]): Point {
  return points.reduce((sum, { x, y }) => ({ x: sum.x + x, y: sum.y + y }), { x: 0, y: 0 });
}

/** Returns the median angle of `vectors`, weighted by length because a short line's angle is imprecise. */
function getMedianAngle(vectors: Point[]): number {
  // Angles are measured from the mean direction, since those of an upside-down receipt wrap around at ±π.
  const sum = sumPoints(vectors);
  const meanAngle = Math.atan2(sum.y, sum.x);
  const samples = vectors
    .map((vector) => rotatePoint(vector, -meanAngle))
    .map(({ x, y }) => ({ angle: Math.atan2(y, x), weight: Math.hypot(x, y) }))
    .sort((first, second) => first.angle - second.angle);
  let remainingWeight = samples.reduce((total, { weight }) => total + weight, 0) / 2;
  const median = samples.find(({ weight }) => (remainingWeight -= weight) <= 0);
  return meanAngle + (median?.angle ?? 0);
}

function buildLineBox(line: OcrLine, receiptAngle: number): LineBox {
  const [topLeft, topRight, bottomRight, bottomLeft] = line.cornerPoints;
  const cornerSum = rotatePoint(sumPoints(line.cornerPoints), -receiptAngle);
  const getDistance = (start: Point, end: Point): number => Math.hypot(end.x - start.x, end.y - start.y);
  const width = (getDistance(topLeft, topRight) + getDistance(bottomLeft, bottomRight)) / 2;
  const height = (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2;
  return { line, centerX: cornerSum.x / 4, centerY: cornerSum.y / 4, width, height, slope: 0 };
}

/** A total order, so that ties and floating-point sums do not depend on the engine's line order. */
function compareLines(first: OcrLine, second: OcrLine): number {
  const [[firstPoint], [secondPoint]] = [first.cornerPoints, second.cornerPoints];
  const offset = firstPoint.y - secondPoint.y || firstPoint.x - secondPoint.x;
  return offset || (JSON.stringify(first) < JSON.stringify(second) ? -1 : 1);
}

/** Returns the boxes of `lines` from top to bottom. */
export function buildLineBoxes(lines: OcrLine[]): LineBox[] {
  const sortedLines = [...lines].sort(compareLines);
  const receiptAngle = getMedianAngle(sortedLines.map(getTextVector));
  const boxes = sortedLines.map((line) => buildLineBox(line, receiptAngle));
  boxes.sort((first, second) => first.centerY - second.centerY);
  const vectors = boxes.map(({ line }) => rotatePoint(getTextVector(line), -receiptAngle));
  return boxes.map((box, index) => {
    const neighborVectors = vectors.slice(Math.max(0, index - SLOPE_NEIGHBOR_COUNT), index + SLOPE_NEIGHBOR_COUNT + 1);
    return { ...box, slope: Math.tan(getMedianAngle(neighborVectors)) };
  });
}
