import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { studentYear } from '../../../tests/support/student-year';
import { device } from './device';
import { openApp, signInWithRecords } from './testing/open-app';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ delete: jest.fn() })) }));

const button = (name) => screen.queryByRole('button', { name });

function permit({ camera, photos }) {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ status: camera, granted: camera === 'granted' });
  jest.mocked(ImagePicker.getMediaLibraryPermissionsAsync).mockResolvedValue({ status: photos });
}

async function takePhoto() {
  await openApp('results/scan');
  fireEvent.press(await screen.findByRole('button', { name: 'Take a photo' }));
}

beforeAll(() => signInWithRecords(studentYear({ seed: 1, today: '2027-01-06' })));

test('with the camera denied, offers the library and system settings', async () => {
  permit({ camera: 'denied', photos: 'undetermined' });
  await takePhoto();
  expect(await screen.findByText(/^The camera is not allowed/)).toBeOnTheScreen();
  expect(button('Take a photo')).toBeNull();
  expect(button('Choose a photo')).toBeOnTheScreen();
  fireEvent.press(button('Open system settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('storage refused as the camera opens is a denial, not an unreadable image', async () => {
  permit({ camera: 'granted', photos: 'undetermined' });
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await takePhoto();
  expect(await screen.findByText(/^The camera is not allowed/)).toBeOnTheScreen();
});

test('with photos denied too, only entry by hand remains', async () => {
  permit({ camera: 'denied', photos: 'denied' });
  await takePhoto();
  expect(await screen.findByText(/^Neither the camera nor photos/)).toBeOnTheScreen();
  expect([button('Take a photo'), button('Choose a photo')]).toEqual([null, null]);
  fireEvent.press(button('Enter by hand'));
  expect(await screen.findByLabelText('Exam name')).toBeOnTheScreen();
});

test('a photo is shrunk, sent, deleted from the cache and reviewed', async () => {
  permit({ camera: 'granted', photos: 'undetermined' });
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ assets: [{ uri: 'file:///cache/taken.jpg' }] });
  const saveAsync = jest.fn(async () => ({
    uri: 'file:///cache/small.jpg',
    base64: 'AAAA',
    width: 1200,
    height: 1600,
  }));
  const context = { resize: jest.fn(), renderAsync: async () => ({ width: 3000, height: 4000, saveAsync }) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  const line = { label: '国語', subject: '国語', raw: 152, full: 200, deviation: null, grade: null, uncertain: true };
  jest.mocked(device.fetch).mockResolvedValueOnce({ status: 200, text: async () => JSON.stringify({ lines: [line] }) });

  await takePhoto();
  expect(await screen.findByText('Unsure: compare with the photo')).toBeOnTheScreen();
  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7, base64: true });
  expect(JSON.parse(jest.mocked(device.fetch).mock.lastCall[1].body).image).toBe('AAAA');
  expect(jest.mocked(File).mock.calls.flat().sort()).toEqual(['file:///cache/small.jpg', 'file:///cache/taken.jpg']);
  for (const { value } of jest.mocked(File).mock.results) expect(value.delete).toHaveBeenCalled();
});
