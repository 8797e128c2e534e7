import * as v from 'valibot';

import type { Question } from '../../domain/models';
import { questionListSchema } from '../api/schemas';
import { parseRecord, RecordStorage } from './RecordStorage';

export interface QuestionBank {
  certificationId: string;
  /** Identifies the tier and the content revision. */
  cursor: string;
  /** Whether the bank was fetched with premium. */
  isFull: boolean;
  updatedAt: string;
  questions: Question[];
}

const KEY_PREFIX = 'bank/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
/** Keeps each value far below Android's limit of 2 MB. */
const QUESTIONS_PER_CHUNK = 50;

const manifestSchema = v.object({
  certificationId: v.string(),
  cursor: v.string(),
  isFull: v.boolean(),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  chunkKeys: v.array(v.string()),
});

/** Returns null unless the manifest and all of its chunks are readable. */
export async function loadBank(storage: RecordStorage): Promise<QuestionBank | null> {
  const manifest = parseRecord(
    manifestSchema,
    (await storage.readTexts([MANIFEST_KEY]))[MANIFEST_KEY],
  );
  if (!manifest) {
    return null;
  }
  const { chunkKeys, ...metadata } = manifest;
  const texts = await storage.readTexts(chunkKeys);
  const chunks = chunkKeys.map(key => parseRecord(questionListSchema, texts[key]));
  return chunks.every(chunk => chunk !== null) ? { ...metadata, questions: chunks.flat() } : null;
}

/** Writes the chunks under new keys. The previous bank stays in use until `saveBankManifest`. */
export async function saveBankChunks(
  storage: RecordStorage,
  bank: QuestionBank,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const chunkKeys = getChunkKeys(bank);
  for (const [index, key] of chunkKeys.entries()) {
    const startIndex = index * QUESTIONS_PER_CHUNK;
    const chunk = bank.questions.slice(startIndex, startIndex + QUESTIONS_PER_CHUNK);
    await storage.writeRecords({ [key]: chunk });
    onProgress((index + 1) / chunkKeys.length);
  }
}

/** Switches to the saved chunks of `bank`, and removes those of any other bank. */
export async function saveBankManifest(storage: RecordStorage, bank: QuestionBank): Promise<void> {
  const { certificationId, cursor, isFull, updatedAt } = bank;
  const chunkKeys = getChunkKeys(bank);
  await storage.writeRecords({
    [MANIFEST_KEY]: { certificationId, cursor, isFull, updatedAt, chunkKeys },
  });
  const storedKeys = await storage.listKeys(KEY_PREFIX);
  await storage.removeRecords(
    storedKeys.filter(key => key !== MANIFEST_KEY && !chunkKeys.includes(key)),
  );
}

export async function deleteBank(storage: RecordStorage): Promise<void> {
  await storage.removeRecords(await storage.listKeys(KEY_PREFIX));
}

function getChunkKeys({ certificationId, cursor, questions }: QuestionBank): string[] {
  return Array.from(
    { length: Math.ceil(questions.length / QUESTIONS_PER_CHUNK) },
    (_, index) => `${KEY_PREFIX}${certificationId}/${cursor}/${index}`,
  );
}
