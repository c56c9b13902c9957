import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeMap } from '@/device/NativeMap';

// The library's JavaScript runs as it is. Only its native module is replaced.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const REGION = { lat: 35.68, lng: 139.76, latDelta: 0.1, lngDelta: 0.2 };
const NATIVE_REGION = {
  latitude: 35.68,
  longitude: 139.76,
  latitudeDelta: 0.1,
  longitudeDelta: 0.2,
};
const PIN = { id: 'clinic-1', title: 'Sample Dental', lat: 35.7, lng: 139.7, label: '¥2,000' };

/** Returns the props that reach the native view. */
function renderMap(props = {}) {
  render(<NativeMap initialRegion={REGION} pins={[PIN]} {...props} />);
  act(() => screen.root.props.onMapReady());
  return screen.root.props;
}

test('opens on the initial region', () => {
  expect(renderMap().initialRegion).toEqual(NATIVE_REGION);
});

test('draws a labelled marker at the coordinates of a pin', () => {
  renderMap();
  const marker = screen.getByRole('button', { name: PIN.title });
  expect(marker).toHaveProp('coordinate', { latitude: 35.7, longitude: 139.7 });
  expect(marker).toHaveTextContent(PIN.label);
});

test("a press reports the pin's id", () => {
  const onPressPin = jest.fn();
  renderMap({ onPressPin });
  fireEvent.press(screen.getByRole('button', { name: PIN.title }));
  expect(onPressPin.mock.calls).toEqual([[PIN.id]]);
});

test.each([
  ['an ordinary region', 0.2, 0.2],
  ['a region across the antimeridian', -260, 100],
])('reports %s after a pan', (_description, longitudeDelta, expectedDelta) => {
  const onChangeRegion = jest.fn();
  renderMap({ onChangeRegion }).onRegionChangeComplete({
    nativeEvent: { region: { ...NATIVE_REGION, longitudeDelta } },
  });
  expect(onChangeRegion.mock.calls).toEqual([[{ ...REGION, lngDelta: expectedDelta }]]);
});

test('a fixed map cannot be panned or zoomed', () => {
  expect(renderMap({ isFixed: true })).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});
