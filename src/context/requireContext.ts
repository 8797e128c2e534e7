export function requireContext<T>(value: T | null, providerName: string): T {
  if (value === null) {
    throw new Error(`The component is not inside ${providerName}`);
  }
  return value;
}
