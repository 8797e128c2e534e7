import { advanceTime, flushPromises, SECOND_MS } from '../../test/clock';
import { serializeRuns } from './serializeRuns';

function createSlowTask() {
  return jest.fn(() => new Promise<void>(resolve => setTimeout(resolve, SECOND_MS)));
}

describe('serializeRuns', () => {
  it('does not start a run during another', async () => {
    const task = createSlowTask();
    const runTask = serializeRuns(task);
    runTask();
    await flushPromises();

    runTask();
    await flushPromises();

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('merges the calls made during a run into one later run', async () => {
    const task = createSlowTask();
    const runTask = serializeRuns(task);
    runTask();
    await flushPromises();

    runTask();
    runTask();
    await advanceTime(5 * SECOND_MS);

    expect(task).toHaveBeenCalledTimes(2);
  });

  it('runs again after a failed run', async () => {
    const runTask = serializeRuns(jest.fn().mockRejectedValueOnce(new Error('First run failed')));
    await expect(runTask()).rejects.toThrow('First run failed');

    await expect(runTask()).resolves.toBeUndefined();
  });
});
