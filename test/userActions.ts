import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

import { DOUBLE_TAP_INTERVAL_MS } from '../src/hooks/useDoubleTapGuard';
import { getTimestamp, SECOND_MS, setTime } from './clock';
import { CORRECT_KEY, WRONG_KEY } from './factories';
import { SIGN_IN_CODE } from './fakeServer/authRoutes';
import { flushUpdates, runTimers } from './renderApp';

type Name = string | RegExp;
type ControlRole = 'button' | 'checkbox' | 'link' | 'radio' | 'switch';

function isTouchBlocked(element: TestInstance | null): boolean {
  return (
    element !== null &&
    (StyleSheet.flatten(element.props.style)?.pointerEvents === 'none' ||
      isTouchBlocked(element.parent))
  );
}

/** Waits for the double-tap guard first, if it blocks `element`. */
async function pressElement(element: TestInstance): Promise<void> {
  if (isTouchBlocked(element)) {
    await runTimers(DOUBLE_TAP_INTERVAL_MS);
  }
  await fireEvent.press(element);
  await flushUpdates();
}

export function pressControl(role: ControlRole, name: Name): Promise<void> {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

/** Presses a sheet's button that has the same name as one on the screen below it. */
export async function pressSheetButton(name: Name): Promise<void> {
  const [sheet] = screen.container.queryAll(element => element.type === 'Modal');
  await pressElement(within(sheet).getByRole('button', { name }));
}

export function openTab(name: string): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function startQuickPractice(): Promise<void> {
  return pressButton(/^Quick practice \(10\)/);
}

/** Starts a timed simulation of 10 questions from Home. */
export async function startSimulation(): Promise<void> {
  await pressButton(/^Start simulation/);
  await pressControl('radio', /^10 questions/);
  await pressButton('Start');
}

/** Answers from the current question on, taking 10 seconds for each, and stays on the last. */
export async function selectAnswers({ correctCount = 0, wrongCount = 0 }): Promise<void> {
  for (let index = 0; index < correctCount + wrongCount; index++) {
    if (index > 0) {
      await pressButton('Next');
    }
    setTime(getTimestamp(10 * SECOND_MS));
    await pressControl('radio', `Option ${index < correctCount ? CORRECT_KEY : WRONG_KEY}`);
  }
}

/** Returns to Home. The counts must add up to the length of the practice. */
export async function finishQuickPractice(
  counts: Parameters<typeof selectAnswers>[0],
): Promise<void> {
  await startQuickPractice();
  await selectAnswers(counts);
  await pressButton('Submit');
  await pressButton('Done');
}

/** Opens the results of the only attempt on Home. */
export function openResults(): Promise<void> {
  return pressButton(/(Passed|Not passed) · /);
}

export async function openReview(): Promise<void> {
  await openResults();
  await pressButton('Review answers');
}

export async function requestSignInEmail(email: string): Promise<void> {
  await enterText('Your e-mail address', email);
  await pressButton('E-mail me a sign-in link');
}

export async function signInByCode(email: string): Promise<void> {
  await requestSignInEmail(email);
  await enterText('Six-digit code', SIGN_IN_CODE);
}

export async function signOut(): Promise<void> {
  await openTab('Profile');
  await pressButton('Sign out');
  await pressSheetButton('Sign out');
}
