import { fireEvent, screen } from '@testing-library/react-native';
import { studentYear } from '../../../tests/support/student-year';
import { ROUTES } from './routes';
import { openApp, signInWithRecords } from './testing/open-app';

const records = studentYear({ seed: 1, today: '2027-01-06' });
const idOf = (type) => records.find((record) => record.type === type)!.id;

beforeAll(() => signInWithRecords(records));

let errors;
beforeEach(() => {
  errors = jest.spyOn(console, 'error');
});
afterEach(() => {
  // Lists and stores redraw on their own timers, which React notes only under test.
  expect(errors.mock.calls.filter(([message]) => !String(message).includes('not wrapped in act'))).toEqual([]);
  errors.mockRestore();
});

async function typeResult(name) {
  await openApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Add result' }));
  fireEvent.changeText(await screen.findByLabelText('Exam name'), name);
  fireEvent.changeText(screen.getByLabelText('国語'), '１５０');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

async function storedResults(name) {
  const { files } = require('@op-engineering/op-sqlite');
  const database = await files.open(files.names()[0]);
  return database.execute('SELECT key FROM records WHERE body LIKE ?', [`%${name}%`]);
}

test('saves a result to the database and shows it', async () => {
  await typeResult('January mock');
  expect(await screen.findByText('75.0% of the papers sat')).toBeOnTheScreen();
  expect(await storedResults('January mock')).toHaveLength(1);
});

test('a full disk says so, and keeps what was typed', async () => {
  const { files } = require('@op-engineering/op-sqlite');
  files.failWhen = (sql) => sql.includes('INSERT');
  await typeResult('Lost mock');
  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('国語')).toHaveDisplayValue('１５０');
  files.failWhen = null;
  expect(await storedResults('Lost mock')).toHaveLength(0);
});

const PARAMS = { ':id': idOf('result'), ':of': 'analysis' };
const paths = [
  ...['', 'results', 'universities', 'analysis', 'settings'],
  ...ROUTES.map(({ path }) => path.replace(/\/:\w+\?/g, '').replace(/:\w+/g, (name) => PARAMS[name])),
  `results/edit/${idOf('result')}`,
  `subjects/edit/${idOf('subject')}`,
  `universities/edit/${idOf('university')}`,
  `countdowns/edit/${idOf('countdownEvent')}`,
];

test.each(paths)('the screen at /%s draws', async (path) => {
  await openApp(path);
  // The waiting and crashed screens carry the app's name as their title.
  const [title] = await screen.findAllByRole('heading', { name: /^(?!Grade Management)/ });
  if (path !== '') expect(title).not.toHaveTextContent('Home');
  expect(screen.queryByText(/^Not found|^Something unexpected/)).toBeNull();
});
