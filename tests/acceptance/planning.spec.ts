import { english } from '@grade/domain/catalog/options';
import { exam, record, subject, university } from '@grade/domain/progress/testing/library-of';
import { packCode } from '@grade/domain/scoring/sharing/table-code';
import { anyOf, universityWith } from '@grade/domain/scoring/testing/students';
import { addResult } from './support/results';
import { MOCK, SCIENCE_SUBJECTS } from './support/science-student';
import { button, field, openTab, signInWith, text, title } from './support/student';
import { expect, test } from './support/test';
import { chooseAction, radio, saveUniversity, startUniversity, universityRow } from './support/universities';

const planning = { tag: '@planning' };

test('Acceptance 3: a Math gain of 3 takes the remaining gap from 5.0 to 0.0', planning, async ({ page, server }) => {
  const { id, data } = subject('English');
  await signInWith(page, server.url, [
    record('subject', id, { ...data, fullMarks: 200 }),
    subject('Math'),
    ...exam('2027-01-16', { English: { raw: 150, fullMarks: 200 }, Math: 60 }, { examType: 'commonTest' }).filter(
      ({ type }) => type !== 'subject',
    ),
    ...university({ name: 'North', targetScore: 200 }, { English: 100, Math: 200 }),
    ...university({ name: 'South', targetScore: 62 }, { Math: 100 }),
  ]);
  await openTab(page, 'Universities');
  await button(page, 'Pass Simulation').click();
  await expect(text(page, '5.0 points')).toBeVisible();
  await expect(text(page, 'Remaining gap 5.0')).toBeVisible();

  await field(page, 'Gain in Math').fill('3');
  await expect(text(page, 'Remaining gap 0.0')).toBeVisible();
  await expect(text(page, '60.0 → 63.0 / 100')).toBeVisible();

  await button(page, 'Save plan').click();
  await expect(text(page, 'Plan saved')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Gain in Math')).toHaveValue('3');
  await expect(text(page, 'Restored what you typed')).toBeHidden();

  await field(page, 'Gain in Math').fill('99');
  await expect(text(page, 'With the plan 275.0')).toBeVisible();
  await button(page, 'Clear').click();
  await expect(text(page, 'Remaining gap 5.0')).toBeVisible();
  await button(page, 'Use the suggested split').click();
  await expect(text(page, 'With the plan 200.0')).toBeVisible();
});

test('a target is set from the simulation, as a percentage', planning, async ({ page, server }) => {
  await signInWith(page, server.url, [...SCIENCE_SUBJECTS, ...MOCK]);
  await startUniversity(page, 'Kyoto University Engineering');
  await saveUniversity(page);
  await button(page, 'Pass Simulation').click();
  await button(page, 'Set a target').click();
  await field(page, 'Target total').fill('182');
  await radio(page, 'Percent').click();
  await expect(text(page, 'Must be between 0 and 100')).toBeVisible();
  await field(page, 'Target total').fill('82');
  await expect(text(page, '184.5 / 225 (82.0%)')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(text(page, '13.5 points')).toBeVisible();
});

test("One student's January, from day 1 to the second stage", planning, async ({ page, server }) => {
  await signInWith(page, server.url, [...SCIENCE_SUBJECTS, ...MOCK]);
  await startUniversity(page, 'Kyoto University Engineering');
  await expect(text(page, 'Check these weights against the latest guide').first()).toBeVisible();
  await field(page, 'Target total').fill('175');
  await field(page, 'Passing total, both stages').fill('64');
  await radio(page, 'Percent').click();
  await button(page, 'First-stage cut-off').click();
  await field(page, 'Cut-off score').fill('150');
  await saveUniversity(page);

  await addResult(page, {
    name: 'The real one',
    scores: { Geography: 80, Japanese: 160, 'English Reading': 90, 'English Listening': 80 },
  });
  await expect(text(page, /Missing: Math IA.*100 points still open/).first()).toBeVisible();
  await expect(text(page, /\d short/)).toHaveCount(0);
  await button(page, 'Back').click();
  await openTab(page, 'Universities');
  await expect(universityRow(page, 'Kyoto')).toContainText('Incomplete');
  await button(page, 'Pass Simulation').click();
  await expect(text(page, '72.5 of the points still open would reach the target')).toBeVisible();
  await expect(text(page, /\d short|Remaining gap|Gap to|Out of reach/)).toHaveCount(0);
  await radio(page, 'Second stage').click();
  await expect(text(page, 'once the common test is complete')).toBeVisible();

  await button(page, 'Edit result').click();
  await expect(field(page, 'Math (2nd stage)')).toHaveCount(0);
  for (const [name, raw] of Object.entries({
    'Math IA': 70,
    'Math IIBC': 66,
    Physics: 88,
    Chemistry: 72,
    'Information I': 82,
  })) {
    await field(page, name).fill(String(raw));
  }
  await button(page, 'Save').click();
  await expect(title(page, 'The real one')).toBeVisible();
  await expect(text(page, '180.5 / 225').first()).toBeVisible();

  await page.goto('/universities/compare');
  await expect(text(page, '78.8 %')).toBeVisible();
  const row = universityRow(page, 'Kyoto');
  for (const fact of [
    '+5.5 reached',
    '+30.5 cleared',
    '80.2% (+1.4 in your favour)',
    '475.5 / 800 (59.4%)',
    'Target met in 1 of 2',
  ]) {
    await expect(row).toContainText(fact);
  }

  await row.click();
  await expect(radio(page, 'Second stage')).toBeChecked();
  await expect(text(page, '475.5 / 800')).toBeVisible();
  await button(page, 'Use the suggested split').click();
  await expect(field(page, 'Mark in Math (2nd stage)')).toHaveValue('149');
  await expect(text(page, 'Remaining gap 0.0')).toBeVisible();

  await page.goto('/');
  await addResult(page, {
    name: 'Open mock',
    type: 'Written mock',
    scores: {
      'Japanese (2nd stage)': 50,
      'Math (2nd stage)': 140,
      'Science (2nd stage)': 150,
      'English (2nd stage)': 120,
    },
  });
  await button(page, 'Back').click();
  await addResult(page, { name: 'One paper', type: 'Past paper', scores: { 'English (2nd stage)': 90 } });
  await page.goto('/simulation');
  await expect(text(page, 'Combined total 640.5 / 1025')).toBeVisible();
  await expect(text(page, 'Remaining gap 15.5')).toBeVisible();

  await button(page, 'Change the passing total').click();
  await field(page, 'Passing total, both stages').fill('650');
  await expect(button(page, 'Save')).toBeDisabled();
  await radio(page, 'Points').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Remaining gap 9.5')).toBeVisible();
});

test(
  'A table sent as a link reaches a classmate without the target or the outside test',
  planning,
  async ({ page, server, newDevice }) => {
    const slots = [
      { points: 200, options: [english(4, 1)], adjust: { atLeast: 1 } },
      anyOf(100, 'physics', 'chemistry'),
    ];
    const tables = { commonTest: { slots }, secondStage: { slots: [anyOf(300, 'Drawing')] } };
    const drawing = subject('Drawing');
    await signInWith(page, server.url, [
      ...SCIENCE_SUBJECTS,
      { ...drawing, data: { ...drawing.data, secondStage: true } },
      ...universityWith({ name: 'North', targetScore: 271, note: 'private' }, tables),
    ]);
    await openTab(page, 'Universities');
    await chooseAction(page, 'North', 'Send the table');
    const link = await field(page, 'Link').inputValue();

    const classmate = await newDevice();
    await signInWith(classmate, server.url, [...SCIENCE_SUBJECTS, ...MOCK]);
    const requested: string[] = [];
    classmate.on('request', (request) => requested.push(request.url().split('#')[0]!));
    await classmate.goto(link);
    await expect(text(classmate, 'Your score 252.0 / 300')).toBeVisible();
    await expect(text(classmate, 'The outside English test is switched off')).toBeVisible();
    await expect(button(classmate, 'Your subject for “Drawing”: Add as a new subject')).toBeVisible();

    await button(classmate, 'Use this table').click();
    await expect(field(classmate, 'Target total')).toHaveValue('');
    await expect(field(classmate, 'Points for Drawing')).toHaveValue('300');
    await button(classmate, 'Save').click();
    await openTab(classmate, 'Universities');
    await expect(universityRow(classmate, 'North')).toContainText('252.0 / 300');
    expect(requested.filter((url) => url.includes('haiten'))).toEqual([]);
  },
);

test(
  'A damaged, oversized or newer shared table gets a clear message and changes nothing',
  planning,
  async ({ page, server }) => {
    const code = packCode([['North', '', '', null], [[[[100, [0]]], null], null, null], []]);
    await signInWith(page, server.url, SCIENCE_SUBJECTS);
    await startUniversity(page, "Use a classmate's table");
    await field(page, 'Link or text').fill(`Weights for North ${code}`);
    await expect(button(page, 'Use this table')).toBeVisible();

    for (const [pasted, message] of [
      [code.slice(0, -5), 'cut short or damaged'],
      [code + 'a'.repeat(30_000), 'too long to read'],
      [code.replace('haiten1', 'haiten2'), 'made by a newer version'],
      ['hello', 'There is no table in this'],
    ] as const) {
      await field(page, 'Link or text').fill(pasted);
      await expect(text(page, message)).toBeVisible();
      await expect(button(page, 'Use this table')).toBeHidden();
    }
    await button(page, 'Back').click();
    await expect(title(page, 'Universities')).toBeVisible();
    await expect(text(page, 'Add a university to see')).toBeVisible();
  },
);
