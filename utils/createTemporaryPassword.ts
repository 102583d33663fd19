import { getRandomValues } from "expo-crypto";
import { generateTemporaryPassword } from "../domain/account/password";

export function createTemporaryPassword(): string {
  return generateTemporaryPassword((byteCount) => getRandomValues(new Uint8Array(byteCount)));
}
