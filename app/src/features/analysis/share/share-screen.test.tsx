import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { studentYear } from '../../../../../tests/support/student-year';
import { openApp, signInWithRecords } from '../../../shell/testing/open-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'file:///cache/scores.png') }));

const PATIENCE = { timeout: 30_000 };

beforeAll(() => signInWithRecords(studentYear({ seed: 1, today: '2027-01-06' })));

test('a failed capture says so, and the next try hands the file to the share sheet', async () => {
  await openApp('share/analysis');
  const send = await screen.findByRole('button', { name: 'Share image' }, PATIENCE);
  expect(screen.getByLabelText(/^Preview: .*Choice 1/)).toBeOnTheScreen();

  jest.mocked(captureRef).mockRejectedValueOnce(new Error('No space left'));
  fireEvent.press(send);
  expect(await screen.findByText('Couldn’t share the image. Try again.', {}, PATIENCE)).toBeOnTheScreen();

  fireEvent.press(send);
  fireEvent.press(send);
  await waitFor(() => expect(screen.queryByText(/^Couldn’t share/)).toBeNull(), PATIENCE);
  expect(jest.mocked(shareAsync).mock.calls).toEqual([
    ['file:///cache/scores.png', { mimeType: 'image/png', UTI: 'public.png' }],
  ]);
});
