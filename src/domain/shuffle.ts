/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

/** Returns a Fisher-Yates permutation of `items`. */
export function shuffleItems<T>(items: readonly T[], random: RandomSource): T[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
  }
  return shuffled;
}
