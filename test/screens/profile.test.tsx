import { screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { refuseWith } from './support/fake-api';
import { enterText, pressButton, pressByRole, renderApp } from './support/render-app';
import { CLINIC, CLINIC_ME, WORKER_ME, WORKER_PROFILE } from './support/responses';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const resizeImage = jest.fn().mockReturnThis();

beforeEach(() => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });
  ImageManipulator.manipulate.mockReturnValue({
    resize: resizeImage,
    renderAsync: async () => ({
      width: 3024,
      height: 4032,
      saveAsync: async ({ format }) => ({ uri: 'file:///photo.jpg', base64: `${format}-data` }),
    }),
  });
});

describe('the verification form', () => {
  async function openVerification(qualification = 'hygienist') {
    const profile = {
      ...WORKER_PROFILE,
      qualification,
      verified: 'pending',
      licenceImagePath: null,
    };
    const app = await renderApp({
      me: { ...WORKER_ME, profile },
      answers: {
        'GET /me/verification': { legalName: null, licenceNumber: null, licenceImageId: null },
        'PUT /me/verification': profile,
      },
    });
    await pressByRole('tab', 'My Page');
    await pressButton('Send your document');
    return app;
  }

  async function submitLicence() {
    await enterText('Legal name', '見本 花');
    await enterText('Licence number', '第１２３号');
    await pressButton('Choose an image');
    await pressButton('Send for verification');
  }

  test('sends a HEIC photo as a scaled-down JPEG', async () => {
    const { api } = await openVerification();
    await submitLicence();

    expect(resizeImage).toHaveBeenCalledWith({ height: 2000 });
    expect(api.listRequests('PUT /me/verification')).toMatchObject([
      { body: { legalName: '見本 花', licenceNumber: '123', image: 'jpeg-data' } },
    ]);
  });

  test('leaves no copy of the image on the phone', async () => {
    const { services } = await openVerification();
    await submitLicence();

    expect(services.deleteLocalFile.mock.calls).toEqual([
      ['file:///photo.jpg'],
      ['file:///photo.heic'],
    ]);
  });

  test('keeps its input when the server refuses the image', async () => {
    const { api } = await openVerification();
    const fields = { image: { code: 'image_unreadable' } };
    api.answers['PUT /me/verification'] = refuseWith(422, 'image_unreadable', fields);
    await submitLicence();

    expect(await screen.findByText(/This image can't be read/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('第１２３号')).toBeOnTheScreen();
  });

  test('offers the system settings when photo access is denied', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    const { services } = await openVerification();
    await pressButton('Choose an image');
    await pressButton('Open phone settings');

    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('asks an assistant for an identity document and no licence number', async () => {
    await openVerification('assistant');

    expect(await screen.findByText('Image of your identity document')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Licence number')).toBeNull();
  });
});

describe('the profile photo', () => {
  async function choosePhoto() {
    const app = await renderApp({ me: WORKER_ME, answers: { 'PUT /me/photo': { id: 'image-1' } } });
    await pressByRole('tab', 'My Page');
    await pressButton('Change profile photo');
    await pressButton('Choose a photo');
    return app;
  }

  test('is uploaded without a request for photo-library access', async () => {
    const { api } = await choosePhoto();

    expect(api.listRequests('PUT /me/photo')).toHaveLength(1);
    expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is not uploaded when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    const { api } = await choosePhoto();

    expect(api.listRequests('PUT /me/photo')).toEqual([]);
  });
});

describe('a change that needs a new check', () => {
  test("to a clinic's name is sent only after the warning is confirmed", async () => {
    const { api } = await renderApp({ me: CLINIC_ME, answers: { 'PUT /me/clinic': CLINIC } });
    await pressByRole('tab', 'Clinic profile');
    await pressButton('Edit clinic details');
    await enterText('Clinic name', 'Aoba Dental');
    await pressButton('Save');
    expect(screen.getByText(/can't post shifts or accept applicants/)).toBeOnTheScreen();
    expect(api.listRequests('PUT /me/clinic')).toEqual([]);

    await pressButton('Continue');
    expect(api.listRequests('PUT /me/clinic')).toMatchObject([{ body: { name: 'Aoba Dental' } }]);
  });

  test('to the qualification is not sent when the warning is dismissed', async () => {
    const { api } = await renderApp({ me: WORKER_ME });
    await pressByRole('tab', 'My Page');
    await pressButton(/Edit profile/);
    await pressByRole('radio', 'Dentist');
    await pressButton('Save');
    await pressButton('Go back');

    expect(api.listRequests('PUT /me/profile')).toEqual([]);
  });
});
