import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import fc from 'fast-check';
import { createFairQueue } from '#api/platform/fairQueue.js';
import { hashPassword } from '#api/platform/passwords.js';

/** A queue whose tasks run until the test ends them. A call is named by its address and its user: 'a1'. */
function heldQueue(limits) {
  const run = createFairQueue(limits);
  const queue = { started: [], refused: [], running: [] };
  queue.ask = (...names) => {
    for (const name of names) {
      const task = () =>
        new Promise(end => {
          queue.started.push(name);
          queue.running.push(end);
        });
      run(task, { address: name[0], userId: name }).catch(() =>
        queue.refused.push(name),
      );
    }
  };
  queue.endOne = async () => {
    queue.running.shift()?.();
    await nextTurn();
  };
  queue.drain = async () => {
    while (queue.running.length > 0) await queue.endOne();
  };
  return queue;
}

test.each([
  ['a user with many calls', ['a1', 'a1', 'a1', 'a1'], 'a2'],
  ['an address with many users', ['a1', 'a2', 'a3', 'a4'], 'b1'],
])('%s neither shuts out nor holds up another', async (_, flood, other) => {
  const queue = heldQueue({ concurrency: 1, maxWaiting: 3 });
  queue.ask(...flood, other);
  await queue.drain();
  expect(queue.refused).toEqual([flood[3]]);
  expect(queue.started).toEqual([flood[0], other, flood[1], flood[2]]);
});

test('one user never takes the last place', async () => {
  const queue = heldQueue({ concurrency: 3, maxWaiting: 9 });
  queue.ask('a1', 'a1', 'a1', 'a1', 'a2');
  expect(queue.started).toEqual(['a1', 'a1', 'a2']);
  await queue.drain();
});

test('every call is run or refused once, within the limits', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('a1', 'a2', 'b1', 'c1', null), {
        size: 'medium',
      }),
      async steps => {
        const queue = heldQueue({ concurrency: 3, maxWaiting: 4 });
        const asked = [];
        for (const name of steps) {
          if (name) queue.ask(name);
          if (name) asked.push(name);
          await (name ? nextTurn() : queue.endOne());
          const answered = queue.started.length + queue.refused.length;
          expect(queue.running.length).toBeLessThanOrEqual(3);
          expect(asked.length - answered).toBeLessThanOrEqual(4);
        }
        await queue.drain();
        expect([...queue.started, ...queue.refused].sort()).toEqual(
          asked.sort(),
        );
      },
    ),
    { seed: 8, numRuns: 30 },
  ));

test('hashing many passwords leaves threads for compression', async () => {
  const finished = [];
  const hashes = Array.from({ length: 4 }, () =>
    hashPassword('a password').then(() => finished.push('hash')),
  );
  await promisify(gzip)('a reply').then(() => finished.push('reply'));
  await Promise.all(hashes);
  expect(finished[0]).toBe('reply');
});
