export const DISPLAY_NAME_LENGTH = { min: 3, max: 20 };

export type DisplayNameError = 'tooShort' | 'tooLong' | 'controlCharacter';

export function normalizeDisplayName(input: string): string {
  return input.trim().normalize('NFC');
}

/** Lengths are in code points, as on the server. */
export function validateDisplayName(displayName: string): DisplayNameError | null {
  const codePointCount = [...displayName].length;
  if (/\p{Cc}/u.test(displayName)) {
    return 'controlCharacter';
  }
  if (codePointCount < DISPLAY_NAME_LENGTH.min) {
    return 'tooShort';
  }
  return codePointCount > DISPLAY_NAME_LENGTH.max ? 'tooLong' : null;
}
