import { listClinicPinsEndpoint } from '@inlay/core/api/search';
import fc from 'fast-check';
import {
  fitRegion,
  projectCoordinates,
  removeOverlappingLabels,
  toBounds,
} from '@/utils/mapGeometry';
import '../support/property-settings';

const SIZE = { width: 390, height: 500 };

function generateNumber(min, max) {
  return fc.double({ min, max, noNaN: true });
}

test('the server accepts the bounds of any region', () => {
  const regions = fc.record({
    lat: generateNumber(-90, 90),
    lng: generateNumber(-180, 180),
    latDelta: generateNumber(0, 180),
    lngDelta: generateNumber(0, 360),
  });
  fc.assert(
    fc.property(regions, (region) => {
      const entries = Object.entries(toBounds(region)).map(([key, value]) => [key, String(value)]);
      const result = listClinicPinsEndpoint.query.safeParse(Object.fromEntries(entries));
      expect(result.error).toBeUndefined();
    }),
  );
});

test('a fitted region shows the corner of any extent in Japan', () => {
  const corners = fc.record({ lat: generateNumber(24, 36), lng: generateNumber(123, 135) });
  const spans = generateNumber(0, 10);
  fc.assert(
    fc.property(corners, spans, spans, ({ lat, lng }, height, width) => {
      const region = fitRegion({ south: lat, north: lat + height, west: lng, east: lng + width });
      const { x, y } = projectCoordinates({ lat, lng }, region, SIZE);
      expect(x).toBeGreaterThan(0);
      expect(y).toBeLessThan(SIZE.height);
    }),
  );
});

test.each([
  [0.2, ['first', undefined]],
  [0.002, ['first', 'second']],
])('pins 100 m apart in a region of %s degrees have the labels %j', (delta, expectedLabels) => {
  const pins = [
    { id: '1', title: '', lat: 35.68, lng: 139.76, label: 'first' },
    { id: '2', title: '', lat: 35.6809, lng: 139.76, label: 'second' },
  ];
  const region = { lat: 35.68, lng: 139.76, latDelta: delta, lngDelta: delta };
  const labels = removeOverlappingLabels(pins, region, SIZE).map((pin) => pin.label);
  expect(labels).toEqual(expectedLabels);
});
