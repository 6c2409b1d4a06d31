import { setImmediate } from 'node:timers/promises';

interface Waiting<Job, Answer> {
  readonly job: Job;
  readonly resolve: (answer: Answer) => void;
  readonly reject: (error: unknown) => void;
}

/**
 * Jobs that arrive while one commit is on its way to the disk share the next, so a busy server pays for one fsync a
 * group and an idle one adds no delay. A group is closed once its jobs' weights reach 1.
 */
export function groupCommit<Job, Answer>(
  commit: (jobs: readonly Job[]) => Promise<readonly Answer[]>,
  weigh: (job: Job) => number,
): (job: Job) => Promise<Answer> {
  const queue: Waiting<Job, Answer>[] = [];
  let draining = false;

  function takeGroup(): Waiting<Job, Answer>[] {
    let weight = 0;
    const last = queue.findIndex(({ job }) => {
      weight += weigh(job);
      return weight >= 1;
    });
    return queue.splice(0, last + 1 || queue.length);
  }

  async function drain(): Promise<void> {
    draining = true;
    while (queue.length > 0) {
      // Lets the requests that are already in the sockets join, and the last group's answers leave.
      await setImmediate();
      const group = takeGroup();
      try {
        const answers = await commit(group.map(({ job }) => job));
        for (const [index, answer] of answers.entries()) group[index]?.resolve(answer);
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    draining = false;
  }

  return (job) =>
    new Promise((resolve, reject) => {
      queue.push({ job, resolve, reject });
      if (!draining) void drain();
    });
}
