import { rm } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { type AnyRecord, isKnownType } from '@grade/domain/records/record';
import { client } from '../../server/src/testing/client';
import { keyOf, SimulatedDevice } from './simulated-device';
import { edit, PAPERS, setUpSubjects } from './student-actions';
import { MINUTE, type World, YEAR } from './world';

const STEPS = 60;

const byKey = (records: readonly AnyRecord[]) => new Map(records.map((record) => [keyOf(record), record]));

async function occupy(device: SimulatedDevice, work: () => Promise<unknown>) {
  device.busy = true;
  await work();
  device.busy = false;
}

async function storm(world: World, devices: readonly SimulatedDevice[]) {
  let backup: string | undefined;
  async function dropBackup() {
    if (backup) await rm(backup);
    backup = undefined;
  }

  const signOut = (device: SimulatedDevice) =>
    occupy(device, async () => {
      if (!(await device.signOut())) return;
      world.note('sign-out', device.name);
      // The server now holds the only copy of that device's edits, and no design could save them from a restore.
      await dropBackup();
    });

  /** After a restore, a device with nothing waiting may yet hold the only copy. */
  async function leaveBeforeHearing() {
    for (const device of devices.filter(({ session }) => session)) {
      const { network } = device.device;
      const wasOnline = network.isOnline();
      network.set(false);
      await signOut(device);
      network.set(wasOnline);
    }
  }

  world.meanwhile = async () => {
    const device = world.pick(devices)!;
    if (!device.session) return;
    if (device.busy) world.note('edit during a request', device.name);
    await edit(world, device);
    if (!device.busy) await occupy(device, () => device.sync());
  };

  for (let step = 0; step < STEPS; step++) {
    // Long enough, now and then, for an access token to expire.
    world.pass(world.chance(10) ? 20 * MINUTE : world.below(5000));
    const device = world.pick(devices)!;
    const { network } = device.device;
    const dice = world.below(100);

    if (dice < 8) {
      network.set(!network.isOnline());
      world.note(network.isOnline() ? 'online' : 'offline', device.name);
    } else if (!device.session) {
      world.note('sign-in', device.name);
      await occupy(device, () => device.signIn());
    } else if (dice < 48) {
      await edit(world, device);
    } else if (dice < 82) {
      world.note('sync', device.name);
      await occupy(device, () => device.sync());
    } else if (dice < 86) {
      const skew = world.pick([YEAR, -YEAR, 10 * MINUTE, -10 * MINUTE, 0])!;
      world.note('clock jump', `${device.name} ${skew}`);
      device.setClock(skew);
    } else if (dice < 90) {
      world.note('restart', device.name);
      await device.restart();
    } else if (dice < 93) {
      await signOut(device);
    } else if (backup) {
      world.note('restore');
      await world.server.restore(backup);
      await dropBackup();
      if (world.chance(50)) await leaveBeforeHearing();
    } else {
      world.note('backup');
      backup = await world.server.backup();
    }
  }
  await dropBackup();
}

/** On a good network, every device must be done after a sign-in and two syncs each. */
async function calm(world: World, devices: readonly SimulatedDevice[]) {
  world.stormy = false;
  world.note('calm');
  for (const device of devices) {
    device.device.network.set(true);
    await device.sync();
    if (!device.session) await device.signIn();
  }
  for (const device of [...devices, ...devices]) await device.sync();
}

async function findFaults(world: World, devices: readonly SimulatedDevice[]) {
  const { ledger } = world;
  const onServer = byKey((await (await world.api()).pullAll()).records);
  const faults = ledger.faults(onServer);
  const rejected = new Set<string>();

  for (const device of devices) {
    const { sync } = device.session!;
    const { waiting, problem, replaced } = sync.status.getState();
    if (waiting > 0 || problem) faults.push(`stuck: ${device.name} has ${waiting} waiting (${problem})`);
    if (replaced > 0) world.note('replaced edit', device.name);
    for (const { record } of await sync.rejected(1000)) rejected.add(keyOf(record));

    const stored = (await device.allStored()).filter((record) => !ledger.invalid.has(keyOf(record)));
    if (!isDeepStrictEqual(byKey(stored), onServer)) faults.push(`diverged: ${device.name} from the server`);
    if (!isDeepStrictEqual(byKey(device.allShown()), byKey(stored.filter(({ type }) => isKnownType(type))))) {
      faults.push(`diverged: ${device.name}'s screens from its database`);
    }
    const subjects = stored.filter(({ type }) => type === 'subject');
    if (subjects.length > PAPERS.length) faults.push(`doubled: ${device.name} has ${subjects.length} subjects`);
  }
  if (!isDeepStrictEqual(rejected, ledger.invalid)) faults.push(`lost or stuck: the rejected are ${[...rejected]}`);
  return faults;
}

/** Plays one student's three devices through a bad spell and a good one, and returns what went wrong. */
export async function simulate(world: World): Promise<string[]> {
  await client(world.server).succeed('POST', '/auth/register', world.credentials);
  const devices = ['A', 'B', 'C'].map((name) => new SimulatedDevice(world, name));

  world.stormy = false;
  for (const device of devices.slice(0, 2)) {
    if (world.chance(30)) device.setClock(world.pick([YEAR, -YEAR])!);
    await device.signIn();
    await setUpSubjects(world, device);
  }
  world.stormy = true;

  await storm(world, devices);
  await calm(world, devices);
  const faults = await findFaults(world, devices);

  // Deleting the account keeps the next seed's backups small, and must empty every device.
  await devices[0]!.session!.deleteAccount(world.credentials.password);
  for (const device of devices) {
    await device.session?.sync.run();
    await device.accounts.close();
    if (device.device.databases.names().length > 0) faults.push(`kept after deletion: ${device.name}`);
  }
  return faults;
}
