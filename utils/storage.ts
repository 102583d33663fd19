import * as v from "valibot";
import type { Schema } from "../domain/schemas";

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Returns null when the value at `key` is missing, unreadable or fails `schema`. */
export async function readStoredValue<TValue>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema<TValue>,
): Promise<TValue | null> {
  try {
    const json = await storage.getItem(key);
    return json === null ? null : v.parse(schema, JSON.parse(json));
  } catch {
    return null;
  }
}

export async function listStorageKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
