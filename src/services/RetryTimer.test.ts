import { SECOND_MS } from '../../test/clock';
import { buildList } from '../../test/factories';
import { RetryTimer } from './RetryTimer';

function getNextDelaySeconds(timer: RetryTimer) {
  const scheduledAt = Date.now();
  timer.scheduleRetry();
  jest.advanceTimersToNextTimer();
  return (Date.now() - scheduledAt) / SECOND_MS;
}

describe('RetryTimer', () => {
  it('doubles its delay up to two minutes', () => {
    const timer = new RetryTimer(jest.fn());

    expect(buildList(8, () => getNextDelaySeconds(timer))).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
  });

  it('returns to the initial delay after a reset', () => {
    const timer = new RetryTimer(jest.fn());
    timer.scheduleRetry();

    timer.resetBackoff();

    expect(getNextDelaySeconds(timer)).toBe(2);
  });

  it('never retries after disposal', () => {
    const onRetry = jest.fn();
    const timer = new RetryTimer(onRetry);

    timer.dispose();
    timer.scheduleRetry();
    jest.runAllTimers();

    expect(onRetry).not.toHaveBeenCalled();
  });
});
