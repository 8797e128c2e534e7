export function splitParagraphs(text: string): string[] {
  return text.trim().split(/\n\s*\n/);
}
