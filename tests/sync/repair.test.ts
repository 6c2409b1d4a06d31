import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Failed } from '../../app/src/data/account-state';
import { connect } from './connected-device';
import { type Stage, startStage } from './world';

let stage: Stage;
beforeAll(async () => {
  stage = await startStage();
});
afterAll(() => stage.server.close());

/** A device that holds a synced result, an unsent one and a draft, restarted with one result's row cut short. */
async function damagedPhone(damaged: 'Synced' | 'Unsent') {
  const phone = await connect(stage);
  await phone.saveResult('Synced');
  await phone.sync();
  await phone.saveResult('Unsent');
  await (await phone.session()).workspace.drafts.save('result:new', 'Half typed');
  const { databases } = phone.device;
  const [name] = databases.names() as [string];
  const driver = await databases.open(name);
  await driver.execute('UPDATE records SET body = substr(body, 1, 30) WHERE instr(body, ?)', [damaged]);
  await phone.restart();
  await expect(phone.session()).rejects.toThrow();
  return { phone, name, repair: (phone.state() as Failed).repair! };
}

test('a repair keeps what was not yet sent, fetches the rest, and deletes the damaged file', async () => {
  const { phone, name, repair } = await damagedPhone('Synced');
  await Promise.all([repair(false), repair(false)]);
  expect((await phone.session()).workspace.drafts.read('result:new')).toBe('Half typed');
  expect(await phone.status()).toMatchObject({ waiting: 1 });
  expect(phone.device.databases.names()).toEqual([`${name}-next`]);

  await phone.sync();
  await phone.restart();
  const other = await connect(stage, phone.credentials.email);
  await other.sync();
  expect(await other.resultNames()).toEqual(['Unsent', 'Synced']);
  expect(await phone.library()).toEqual(expect.objectContaining({ result: (await other.library()).result }));
  expect([...(await other.library()).scoresByResult.values()].map(({ size }) => size)).toEqual([2, 2]);
});

test('a repair that would lose an unsent change does nothing until that is accepted', async () => {
  const { phone, name, repair } = await damagedPhone('Unsent');
  expect(await repair(false)).toBe('wouldLose');
  expect(phone.device.databases.names()).toEqual([name]);

  await repair(true);
  await phone.sync();
  expect(await phone.resultNames()).toEqual(['Synced']);
  expect((await phone.session()).workspace.drafts.read('result:new')).toBe('Half typed');
});

test('a repair cut short by a full disk can be made again', async () => {
  const { phone, repair } = await damagedPhone('Synced');
  phone.device.databases.failWhen = (sql) => sql.includes('INTO queue');
  await repair(false);
  await expect(phone.session()).rejects.toThrow('full');

  phone.device.databases.failWhen = null;
  await (phone.state() as Failed).retry();
  await (phone.state() as Failed).repair!(false);
  expect(await phone.resultNames()).toEqual(['Unsent']);
  expect(phone.device.databases.names()).toHaveLength(1);
});
