import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';
import { App } from '@/App';
import { storageKeys } from '@/constants/storage';
import { useConnectionStore } from '@/store/connection';
import { endSession } from '@/store/session';
import { dismissToast } from '@/store/toast';
import { localPushService } from '../../../dev/mobile/localPushService';
import { TypedDateTimePicker } from '../../../dev/mobile/TypedDateTimePicker';
import { installFakeApi } from './fake-api';
import { buildCalendar, buildPage } from './responses';

configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-02-05T09:00:00+09:00') });
  endSession();
  dismissToast();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

const DEFAULT_ANSWERS = {
  'GET /health': { status: 'ok' },
  'GET /me/calendar': ({ query }) => buildCalendar(query.month),
  'GET /me/schedule': { entries: [] },
  'GET /me/applied-postings': buildPage(),
  'GET /me/applicants': buildPage(),
  'GET /me/actionable-shifts': buildPage(),
  'GET /me/postings': buildPage(),
  'GET /postings': buildPage(),
  'GET /shifts': buildPage(),
  'PUT /me/availability': {},
};

function createMemoryTokenStore(initialToken) {
  let token = initialToken;
  return {
    getToken: async () => token,
    setToken: async (nextToken) => void (token = nextToken),
    deleteToken: async () => void (token = null),
  };
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app over the fake API, on fake timers. `me` is null for a signed-out start. */
export async function renderApp({ me, answers = {}, services: serviceOverrides = {} }) {
  const api = installFakeApi({ ...DEFAULT_ANSWERS, 'GET /me': me, ...answers });
  if (me) await AsyncStorage.setItem(storageKeys.userId, me.user.id);
  const services = {
    tokenStore: createMemoryTokenStore(me ? 'token-1' : null),
    crashReporter: { recordError: jest.fn() },
    pushService: localPushService,
    openSystemSettings: jest.fn(),
    deleteLocalFile: jest.fn(),
    ClinicMap: View,
    DateTimePicker: TypedDateTimePicker,
    SheetTextInput: TextInput,
    ...serviceOverrides,
  };
  render(<App apiUrl="http://127.0.0.1:3000" services={services} />);
  await advanceTime(50);
  return { api, services };
}

export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(50);
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(50);
}
