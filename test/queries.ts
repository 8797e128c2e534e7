import { screen } from '@testing-library/react-native';

/** Returns the visible texts that match `pattern`, in screen order. */
export function listTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(element => element.children.join(''));
}
