import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../test/clock';
import { buildAnswers, WRONG_KEY } from '../../../test/factories';
import { AI_EXPLANATION_TEXT } from '../../../test/fakeServer/questionRoutes';
import { flushUpdates, killApp, renderApp, runTimers, skipTime } from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';
import { openReview, pressButton } from '../../../test/userActions';

async function renderReview({ usedCount = 0, isPremium = false } = {}) {
  const scenario = createScenario({
    isPremium,
    attempts: [{ answers: buildAnswers({ wrongCount: 2 }) }],
  });
  scenario.user.setAiCount(usedCount);
  await renderApp(scenario.device);
  await openReview();
  return scenario;
}

describe('Explain with AI', () => {
  it('shows the explanation and the remaining quota', async () => {
    await renderReview();

    await pressButton('Explain with AI');

    expect(screen.getByText(AI_EXPLANATION_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('2 of 3 left today')).toBeOnTheScreen();
  });

  it("asks about the learner's own choice", async () => {
    const { user } = await renderReview();

    await pressButton('Explain with AI');

    expect(user.explanations).toMatchObject([{ questionId: 'clf-1-0', selectedKeys: [WRONG_KEY] }]);
  });

  it('does not show the explanation on the next question', async () => {
    await renderReview();
    await pressButton('Explain with AI');

    await pressButton('Next');

    expect(screen.queryByText(AI_EXPLANATION_TEXT)).not.toBeOnTheScreen();
  });

  it('keeps the explanation on return to the question', async () => {
    await renderReview();
    await pressButton('Explain with AI');
    await pressButton('Next');

    await pressButton('Previous');

    expect(screen.getByText(AI_EXPLANATION_TEXT)).toBeOnTheScreen();
  });

  it('keeps a stored explanation readable at the limit, after a restart', async () => {
    const { device } = await renderReview({ usedCount: 2 });
    await pressButton('Explain with AI');
    await killApp(device);
    await renderApp(device);

    await openReview();

    expect(screen.getByText(AI_EXPLANATION_TEXT)).toBeOnTheScreen();
  });

  it('shows the limit and sends no request once the quota is used', async () => {
    const { server } = await renderReview({ usedCount: 3 });

    await pressButton('Explain with AI');

    expect(screen.getByText('Daily AI limit reached')).toBeOnTheScreen();
    expect(server.countRequests('POST /ai/explain')).toBe(0);
  });

  it('shows the limit when another phone has used the quota', async () => {
    const { user } = await renderReview();
    user.setAiCount(3);

    await pressButton('Explain with AI');

    expect(screen.getByText('Daily AI limit reached')).toBeOnTheScreen();
  });

  it('links from the limit to the Paywall', async () => {
    await renderReview({ usedCount: 3 });
    await pressButton('Explain with AI');

    await pressButton('Go Premium');

    expect(screen.getByText('Unlimited AI explanations')).toBeOnTheScreen();
  });

  it('restores the quota at 00:00 UTC while the screen is open, at UTC-8', async () => {
    const { device } = await renderReview({ usedCount: 3 });
    device.utcOffsetMinutes = -480;

    await skipTime(12 * HOUR_MS);

    expect(screen.getByText('3 of 3 left today')).toBeOnTheScreen();
  });

  it('has no limit for premium', async () => {
    await renderReview({ usedCount: 3, isPremium: true });

    await pressButton('Explain with AI');

    expect(screen.getByText(AI_EXPLANATION_TEXT)).toBeOnTheScreen();
  });

  it('offers Retry after a slow call times out', async () => {
    const { server } = await renderReview();
    server.setMode({ type: 'delay', delayMs: MINUTE_MS });
    await pressButton('Explain with AI');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await runTimers(15 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('counts only the successful retry of a failed call', async () => {
    const { server } = await renderReview();
    server.setMode({ type: 'error', status: 502, code: 'ai_failed' });
    await pressButton('Explain with AI');
    expect(screen.getByRole('alert')).toHaveTextContent(/This try wasn't counted/);
    server.resetModes();

    await pressButton('Retry');

    expect(screen.getByText('2 of 3 left today')).toBeOnTheScreen();
  });

  it('says when the server has no model', async () => {
    const { server } = await renderReview();
    server.setMode({ type: 'error', status: 503, code: 'ai_unavailable' });

    await pressButton('Explain with AI');

    expect(screen.getByText("AI explanations aren't available right now.")).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { device } = await renderReview();

    await flushUpdates(() => device.network.setOnline(false));

    expect(screen.getByText('AI explanations need a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Explain with AI' })).toBeDisabled();
  });
});
