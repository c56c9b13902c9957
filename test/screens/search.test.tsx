import { act, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { advanceTime, enterText, pressButton, pressByRole, renderApp } from './support/render-app';
import { buildPage, buildPosting, WORKER_ME, WORKER_PROFILE } from './support/responses';

jest.mock('expo-location');

const WAGE_LABEL = 'Minimum hourly wage';
const NO_LOCATION = { lat: null, lng: null };
const TOKYO = { latitude: 35.69, longitude: 139.77 };
const SEOUL = { latitude: 37.57, longitude: 126.98 };

function mockLocation({ status = 'undetermined', promptAnswer = 'granted', coords = TOKYO } = {}) {
  Location.getForegroundPermissionsAsync.mockImplementation(async () => ({ status }));
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => {
    status = promptAnswer;
    return { status, granted: status === 'granted' };
  });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords });
}

async function renderSearch({ profile = {}, answers = {}, services = {} } = {}) {
  const me = { ...WORKER_ME, profile: { ...WORKER_PROFILE, ...profile } };
  const app = await renderApp({
    me,
    services,
    answers: {
      'GET /me': () => ({ ...me }),
      'PUT /me/area': ({ body }) => (me.profile = { ...me.profile, ...body }),
      ...answers,
    },
  });
  await pressByRole('tab', 'Search');
  await advanceTime(100);
  const listQueries = (route = 'GET /postings') =>
    app.api.listRequests(route).map((request) => request.query);
  return { ...app, listQueries };
}

beforeEach(() => mockLocation());

describe('filters', () => {
  test("the role starts as the worker's own", async () => {
    const { listQueries } = await renderSearch({ profile: { qualification: 'technician' } });
    expect(listQueries()).toEqual([{ role: 'technician', sort: 'start' }]);
  });

  test('a wage typed digit by digit sends one request', async () => {
    const { listQueries } = await renderSearch();
    for (const text of ['２', '２０', '２００', '２０００']) await enterText(WAGE_LABEL, text);
    await advanceTime(500);
    expect(listQueries().map((query) => query.minWage)).toEqual([undefined, 2000]);
  });

  test('a wage that is not a whole number shows an error and is not sent', async () => {
    const { listQueries } = await renderSearch();
    await enterText(WAGE_LABEL, '1.800');
    expect(await screen.findByText('Enter a whole number.')).toBeVisible();
    expect(listQueries()).toHaveLength(1);
  });

  test('the chosen sort is sent', async () => {
    const answers = { 'GET /postings': buildPage([buildPosting()]) };
    const { listQueries } = await renderSearch({ answers });
    await pressButton('Sort by: Earliest');
    await pressByRole('radio', 'Best paid');
    expect(listQueries().at(-1).sort).toBe('wage');
  });

  test('Clear filters resets the wage and the date', async () => {
    await renderSearch();
    await enterText(WAGE_LABEL, '9000');
    await pressButton('Date');
    await pressByRole('radio', 'Tomorrow');

    await pressButton('Clear filters');

    expect(screen.getByLabelText(WAGE_LABEL)).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Date' })).toBeVisible();
  });

  test('a date that has passed stops filtering', async () => {
    const { listQueries } = await renderSearch();
    await pressButton('Date');
    await pressByRole('radio', 'Today');

    jest.setSystemTime(new Date('2027-02-06T00:01:00+09:00'));
    await advanceTime(60_000);

    expect(listQueries().map((query) => query.date)).toEqual([undefined, '2027-02-05', undefined]);
  });
});

describe('location', () => {
  test('is not requested when the profile has one', async () => {
    await renderSearch();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is requested on the first search, and saved', async () => {
    const { api } = await renderSearch({ profile: NO_LOCATION });
    await screen.findByText('Location set. Clinics never see it.');
    expect(api.listRequests('PUT /me/area').map((request) => request.body)).toEqual([
      { lat: 35.69, lng: 139.77, radiusKm: 10, selectedPrefecture: null },
    ]);
  });

  test('is not read again after the worker removed it', async () => {
    mockLocation({ status: 'granted' });
    await renderSearch({ profile: NO_LOCATION });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['Location access is off', { promptAnswer: 'denied' }],
    ['You seem to be outside Japan', { coords: SEOUL }],
  ])('falls back to the home prefecture: %s', async (reason, locationOptions) => {
    mockLocation(locationOptions);
    const { api } = await renderSearch({ profile: NO_LOCATION });
    expect(
      await screen.findByText(`${reason}, so this shows your home prefecture, Tokyo.`),
    ).toBeVisible();
    expect(api.listRequests('PUT /me/area')).toEqual([]);
  });

  test('times out when the phone gives no position', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    await renderSearch({ profile: NO_LOCATION });
    await advanceTime(15_000);
    expect(await screen.findByText(/^We couldn't find your location/)).toBeVisible();
  });

  test("leads to the phone's settings once denied", async () => {
    mockLocation({ status: 'denied' });
    const { services } = await renderSearch({ profile: NO_LOCATION });
    await pressButton('Open phone settings');
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('map', () => {
  const PINS = {
    pins: [{ clinicId: 'c1', name: 'A', lat: 35.7, lng: 139.7, postingCount: 2, maxWage: 2000 }],
    clinicCount: 4321,
    postingCount: 9000,
    extent: { south: 35.6, north: 35.8, west: 139.6, east: 139.9 },
  };

  async function renderMap() {
    const ClinicMap = jest.fn(() => null);
    const app = await renderSearch({
      answers: { 'GET /clinic-pins': PINS },
      services: { ClinicMap },
    });
    await pressByRole('tab', 'Map');
    await screen.findByRole('button', { name: 'Show all results' });
    return { ...app, getMapProps: () => ClinicMap.mock.lastCall[0] };
  }

  test('says when it shows only some clinics', async () => {
    await renderMap();
    expect(screen.getByText('Showing 1 of 4,321 clinics. Zoom in to see more.')).toBeVisible();
  });

  test('loads the pins of the visible region', async () => {
    const { getMapProps, listQueries } = await renderMap();
    act(() => getMapProps().onChangeRegion({ lat: 35, lng: 139, latDelta: 0.2, lngDelta: 0.4 }));
    await advanceTime(50);
    expect(listQueries('GET /clinic-pins')).toEqual([
      { role: 'hygienist' },
      { role: 'hygienist', south: 34.9, north: 35.1, west: 138.8, east: 139.2 },
    ]);
  });
});
