import type { AnyRecord } from '@grade/domain/records/record';
import { act, configure, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { signInTestStudent, type TestDevice } from '../../data/testing/test-device';
import { App } from '../app';
import { device } from '../device';

configure({ asyncUtilTimeout: 30_000 });

/** Leaves the device as a student would who signed in, entered these records and closed the app. */
export async function signInWithRecords(records: readonly AnyRecord[]) {
  const { accounts, workspace } = await signInTestStudent(device as TestDevice);
  await workspace.write(records.map(({ type, id, data }) => ({ kind: 'put', type, id, data })));
  await accounts.close();
}

/** Mounts the whole app as a link to `path` would open it. */
export async function openApp(path = '') {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`grade-management://${path}`);
  render(<App />);
  await act(async () => {});
}
