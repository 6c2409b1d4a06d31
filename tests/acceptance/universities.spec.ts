import { anyOf, universityWith } from '@grade/domain/scoring/testing/students';
import { addResult, addSubject, finishSetUp, pickPapers } from './support/results';
import { MOCK, SCIENCE_SUBJECTS } from './support/science-student';
import { button, field, openTab, readyForOffline, register, signInWith, text, title } from './support/student';
import { expect, test } from './support/test';
import {
  addUniversity,
  chooseAction,
  radio,
  saveUniversity,
  startUniversity,
  typeUniversity,
  universityRow,
} from './support/universities';

const core = { tag: '@core' };

test('Acceptance 2: a saved common test shows weighted 195.0 and margin −5.0', core, async ({ page }) => {
  await register(page);
  await addSubject(page, 'English', 200);
  await addSubject(page, 'Math', 100);
  await finishSetUp(page);
  await addUniversity(page, { name: 'North', points: { English: 100, Math: 200 }, target: 200 });
  await addResult(page, { name: 'January', scores: { English: 150, Math: 60 } });
  await expect(text(page, '195.0 / 300').first()).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Universities');
  await expect(universityRow(page, 'North')).toContainText(/195\.0 \/ 300.*Target 200.*−5\.0 short/);
});

test(
  "A new student types Kyoto's engineering table, sees 174.3 / 225, and keeps it offline",
  core,
  async ({ page, context }) => {
    await register(page);
    await pickPapers(page, 'Science set', ['Geography', 'Japanese History', 'Politics and Economics']);
    await finishSetUp(page);

    await startUniversity(page);
    await typeUniversity(page, {
      name: 'Kyoto University',
      faculty: 'Engineering',
      byArea: true,
      points: {
        Japanese: 25,
        'Social Studies': 50,
        Math: 25,
        Science: 25,
        'English and languages': 50,
        'Information I': 50,
      },
      target: 180,
    });
    await radio(page.getByRole('radiogroup', { name: 'How Social Studies counts' }), 'Answered first').click();
    await expect(text(page, 'Full total 225')).toBeVisible();
    await saveUniversity(page);

    await addResult(page, {
      name: 'Common test',
      scores: {
        Japanese: 126,
        'Japanese History': 97,
        'Politics and Economics': 38,
        'Math IA': 83,
        'Math IIBC': 61,
        Physics: 90,
        Chemistry: 84,
        'English Reading': 92,
        'English Listening': 95,
        'Information I': 47,
      },
      answeredFirst: ['Japanese History', 'Chemistry'],
    });
    await expect(text(page, '174.3 / 225').first()).toBeVisible();
    await expect(text(page, '−5.7 short').first()).toBeVisible();

    await readyForOffline(page);
    await context.setOffline(true);
    await page.reload();
    await expect(title(page, 'Common test')).toBeVisible();
    await expect(text(page, '174.3 / 225').first()).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Universities');
    await expect(universityRow(page, 'Kyoto University Engineering')).toContainText(/174\.3 \/ 225.*−5\.7 short/);
  },
);

test(
  'The University Editor names each problem at its field and keeps what was typed',
  core,
  async ({ page, server }) => {
    await signInWith(page, server.url, SCIENCE_SUBJECTS);
    await startUniversity(page);
    await typeUniversity(page, { name: '', points: { Japanese: '１００', Physics: 'many' }, target: 250 });
    await field(page, 'Priority').fill('2');
    await button(page, 'Save').click();
    for (const message of ['Fill this in', 'Enter a number', 'Must be between 1 and 1'])
      await expect(text(page, message)).toBeVisible();

    await field(page, 'Points for Physics').fill('100');
    await expect(text(page, 'Must not exceed the full total of 200')).toBeVisible();
    await field(page, 'Points for Chemistry').fill('50');
    await expect(text(page, 'Must not exceed')).toBeHidden();

    await button(page, 'Back').click();
    await startUniversity(page);
    await page.reload();
    await expect(field(page, 'Points for Japanese')).toHaveValue('１００');
    await field(page, 'University name').fill('North');
    await field(page, 'Priority').fill('1');
    await button(page, 'Save').click();
    await openTab(page, 'Universities');
    await expect(universityRow(page, 'North')).toContainText('Full total 250 · Target 250');
  },
);

test('Every rule is reached in plain words, and survives reopening', core, async ({ page, server }) => {
  await signInWith(page, server.url, [...SCIENCE_SUBJECTS, ...MOCK]);
  await startUniversity(page);
  const yourScore = (total: string) => expect(text(page, `Your score ${total}`)).toBeVisible();
  await typeUniversity(page, { name: 'North', byArea: true, points: { 'English and languages': 200 } });
  await radio(page, '4:1').click();
  await yourScore('164.0');

  await button(page, 'Rules for English and languages').click();
  await page.getByRole('switch', { name: 'Use an outside English test' }).click();
  await field(page, 'Counts as at least (%)').fill('80');
  await yourScore('168.0');

  await field(page, 'Points for Information I').fill('100');
  await button(page, 'Rules for Information I').click();
  await page.getByRole('switch', { name: 'Has a base score' }).click();
  await field(page, 'Base score (% of the points)').fill('50');
  await yourScore('257.5');
  await button(page, 'Rules for Information I').click();
  await button(page, 'Rules for English and languages').click();

  await button(page, 'Add a row of electives').click();
  for (const name of ['Japanese', 'Physics']) await page.getByRole('checkbox', { name, exact: true }).click();
  await field(page, 'Points for Electives').fill('100');
  await yourScore('345.5');

  await button(page, 'Rescale the total').click();
  await field(page, 'Rescaled full total').fill('200');
  await expect(text(page, /\b(slots?|options?)\b/i)).toHaveCount(0);
  await saveUniversity(page);
  await universityRow(page, 'North').click();
  await field(page, 'Target total').fill('170');
  await saveUniversity(page);
  await expect(universityRow(page, 'North')).toContainText(/172\.8 \/ 200.*\+2\.8 reached/);
});

test('Universities are duplicated, reordered, deleted and brought back', core, async ({ page, server }) => {
  await signInWith(page, server.url, [...SCIENCE_SUBJECTS, ...MOCK]);
  await addUniversity(page, { name: 'North', points: { Physics: 100 }, target: 90 });
  await chooseAction(page, 'North', 'Duplicate');
  await field(page, 'Route').fill('Late');
  await saveUniversity(page);
  await expect(universityRow(page, 'North Late')).toContainText(/^2.*88\.0 \/ 100/);

  await button(page, 'Reorder').click();
  await button(page, 'Move North Late up').click();
  await button(page, 'Done').click();
  await expect(universityRow(page, 'North Late')).toContainText(/^1/);

  await chooseAction(page, 'North Late', 'Delete');
  await expect(universityRow(page, 'North Late')).toHaveCount(0);
  await expect(universityRow(page, 'North')).toContainText(/^1North88/);
  await button(page, 'Undo').click();
  await expect(universityRow(page, 'North Late')).toContainText(/^1.*88\.0 \/ 100/);
});

test("A missing paper is offered, and a newer app's table is left alone", core, async ({ page, server }) => {
  await signInWith(page, server.url, [
    ...SCIENCE_SUBJECTS,
    ...MOCK,
    ...universityWith({ name: 'Bio' }, { commonTest: { slots: [anyOf(100, 'biology')] } }),
    ...universityWith(
      { name: 'Newer', targetScore: 80 },
      { commonTest: { slots: [{ ...anyOf(100, 'physics'), cap: 90 } as never] } },
    ),
  ]);
  await openTab(page, 'Universities');
  await expect(universityRow(page, 'Bio')).toContainText('Requirement not met');
  await universityRow(page, 'Bio').click();
  await button(page, 'Add Biology to my subjects').click();
  await expect(text(page, 'do not meet this requirement')).toBeHidden();
  await saveUniversity(page);
  await expect(universityRow(page, 'Bio')).toContainText('Missing: Biology');

  await universityRow(page, 'Newer').click();
  await expect(text(page, 'rule from a newer version')).toBeVisible();
  await field(page, 'Faculty').fill('Law');
  await saveUniversity(page);
  await expect(universityRow(page, 'Newer Law')).toContainText('Update the app');
});
