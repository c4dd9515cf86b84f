import { getLineRect, layOutLineCrop, layOutTextRegion } from '../geometry';

const PHOTO = { width: 2000, height: 1000 };
const VIEWPORT = { width: 330, height: 60 };

function rotatePoint([x, y], radians) {
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return [x * cos - y * sin, x * sin + y * cos];
}

/** A line of 400 by 40 pixels around (600, 300). */
function buildPolygon(degrees) {
  const corners = [-200, 200, 200, -200].map((x, index) => [x, index < 2 ? -20 : 20]);
  return corners
    .map((corner) => rotatePoint(corner, (degrees * Math.PI) / 180))
    .map(([x, y]) => [(600 + x) / PHOTO.width, (300 + y) / PHOTO.height]);
}

function projectToViewport(polygon, { left, top, width, height, rotation }) {
  return polygon
    .map(([x, y]) => rotatePoint([(x - 0.5) * width, (y - 0.5) * height], rotation))
    .map(([x, y]) => [Math.round(left + width / 2 + x), Math.round(top + height / 2 + y)]);
}

it('measures a slanted line in pixels along its own direction', () => {
  expect(getLineRect(buildPolygon(30), PHOTO)).toEqual({
    left: expect.closeTo(400),
    top: expect.closeTo(280),
    width: expect.closeTo(400),
    height: expect.closeTo(40),
    rotation: expect.closeTo(Math.PI / 6),
  });
});

it.each([0, 12, 90, 180, 270])('crops a line at %d degrees level and centred', (degrees) => {
  const polygon = buildPolygon(degrees);

  const corners = projectToViewport(polygon, layOutLineCrop(polygon, PHOTO, VIEWPORT));

  expect(corners.flat()).toEqual([15, 15, 315, 15, 315, 45, 15, 45]);
});

it.each([
  [10, 0],
  [85, -Math.PI / 2],
  [275, Math.PI / 2],
])('turns a plate at %d degrees by whole quarter turns', (degrees, expectedRotation) => {
  const { rotation } = layOutTextRegion([buildPolygon(degrees)], PHOTO, VIEWPORT);

  expect(rotation).toBeCloseTo(expectedRotation);
});

it('shows the whole photo when it has no text', () => {
  const layout = layOutTextRegion([], PHOTO, VIEWPORT);

  expect(layout).toMatchObject({ left: 105, top: 0, width: 120, height: 60 });
});
