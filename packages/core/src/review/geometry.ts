export interface Size {
  width: number;
  height: number;
}

/** Four `[x, y]` fractions of the photo's size, clockwise from the text's own top left corner. */
export type Polygon = readonly (readonly number[])[];

/** A rectangle turned clockwise about its centre by `rotation` radians, as CSS `rotate` does. */
export interface RotatedRect extends Size {
  left: number;
  top: number;
  rotation: number;
}

interface Point {
  x: number;
  y: number;
}

const QUARTER_TURN = Math.PI / 2;
const REGION_MARGIN_FRACTION = 0.05;
const WHOLE_PHOTO: Polygon = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

function rotatePoint({ x, y }: Point, rotation: number): Point {
  const [cos, sin] = [Math.cos(rotation), Math.sin(rotation)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function getCenter(rect: RotatedRect): Point {
  return { x: rect.left + rect.width / 2, y: rect.top + rect.height / 2 };
}

function createRect(center: Point, { width, height }: Size, rotation: number): RotatedRect {
  return { left: center.x - width / 2, top: center.y - height / 2, width, height, rotation };
}

function scalePolygon(polygon: Polygon, photoSize: Size): Point[] {
  return polygon.map(([x = 0, y = 0]) => ({ x: x * photoSize.width, y: y * photoSize.height }));
}

/** Returns the smallest rectangle at `rotation` that contains `points`. */
function enclosePoints(points: readonly Point[], rotation: number): RotatedRect {
  const alignedPoints = points.map((point) => rotatePoint(point, -rotation));
  const xs = alignedPoints.map(({ x }) => x);
  const ys = alignedPoints.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];
  const center = rotatePoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }, rotation);
  return createRect(center, { width: maxX - minX, height: maxY - minY }, rotation);
}

/** Returns the reading direction of `polygons`; a longer line weighs more. */
function getTextRotation(polygons: readonly Point[][]): number {
  const direction = { x: 0, y: 0 };
  for (const [topLeft, topRight] of polygons) {
    if (!topLeft || !topRight) continue;
    direction.x += topRight.x - topLeft.x;
    direction.y += topRight.y - topLeft.y;
  }
  return Math.atan2(direction.y, direction.x);
}

export function padRect(rect: RotatedRect, padding: number): RotatedRect {
  const size = { width: rect.width + 2 * padding, height: rect.height + 2 * padding };
  return createRect(getCenter(rect), size, rect.rotation);
}

/** Returns the box along one line of text, on a photo that is drawn at `photoSize`. */
export function getLineRect(polygon: Polygon, photoSize: Size): RotatedRect {
  const points = scalePolygon(polygon, photoSize);
  return enclosePoints(points, getTextRotation([points]));
}

/** Returns where to draw the photo so that its `region` lies level, whole and centred in view. */
function fitRegion(region: RotatedRect, photoSize: Size, viewport: Size): RotatedRect {
  const scale = Math.min(
    viewport.width / Math.max(region.width, 1),
    viewport.height / Math.max(region.height, 1),
  );
  const regionCenter = getCenter(region);
  const offset = rotatePoint(
    { x: photoSize.width / 2 - regionCenter.x, y: photoSize.height / 2 - regionCenter.y },
    -region.rotation,
  );
  return createRect(
    { x: viewport.width / 2 + offset.x * scale, y: viewport.height / 2 + offset.y * scale },
    { width: photoSize.width * scale, height: photoSize.height * scale },
    -region.rotation,
  );
}

/** Moves a photo at a quarter turn to cover `viewport`, or centres it where it is too small. */
function closeGaps(photo: RotatedRect, viewport: Size): RotatedRect {
  const extent = rotatePoint({ x: photo.width, y: photo.height }, photo.rotation);
  const clampCenter = (center: number, photoLength: number, viewportLength: number): number => {
    const maxOffset = Math.max(Math.abs(photoLength) - viewportLength, 0) / 2;
    const offset = Math.min(Math.max(center - viewportLength / 2, -maxOffset), maxOffset);
    return viewportLength / 2 + offset;
  };
  const { x, y } = getCenter(photo);
  const center = {
    x: clampCenter(x, extent.x, viewport.width),
    y: clampCenter(y, extent.y, viewport.height),
  };
  return createRect(center, photo, photo.rotation);
}

/** Returns where to draw the photo in `viewport` to show the line `polygon` enlarged and level. */
export function layOutLineCrop(polygon: Polygon, photoSize: Size, viewport: Size): RotatedRect {
  const line = getLineRect(polygon, photoSize);
  // The margin at both ends reveals a first or last character that recognition cut off.
  const size = { width: line.width + line.height, height: line.height * 1.2 };
  return fitRegion(createRect(getCenter(line), size, line.rotation), photoSize, viewport);
}

/**
 * Returns where to draw the photo in `viewport` to show `focusedLines`, or without any the whole
 * photo. It is turned by the quarter turns that make most of `lines` upright.
 */
export function layOutTextRegion(
  lines: readonly Polygon[],
  photoSize: Size,
  viewport: Size,
  focusedLines: readonly Polygon[] = lines,
): RotatedRect {
  const textRotation = getTextRotation(lines.map((line) => scalePolygon(line, photoSize)));
  const rotation = Math.round(textRotation / QUARTER_TURN) * QUARTER_TURN;
  if (focusedLines.length === 0) {
    const wholePhoto = enclosePoints(scalePolygon(WHOLE_PHOTO, photoSize), rotation);
    return fitRegion(wholePhoto, photoSize, viewport);
  }
  const region = enclosePoints(scalePolygon(focusedLines.flat(), photoSize), rotation);
  const margin = REGION_MARGIN_FRACTION * Math.max(photoSize.width, photoSize.height);
  return closeGaps(fitRegion(padRect(region, margin), photoSize, viewport), viewport);
}
