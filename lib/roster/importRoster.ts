import { IMPORT_TIMEOUT_SECONDS } from "../../domain/roster/limits";
import {
  confirmImportOperation,
  previewImportOperation,
  type ImportRequest,
} from "../../domain/roster/operations";
import { callOperation } from "../firebase/callOperation";
import type { FacilityClient } from "../firebase/client";

const IMPORT_TIMEOUT_MS = IMPORT_TIMEOUT_SECONDS * 1000;

export function previewImport(client: FacilityClient, request: ImportRequest) {
  return callOperation(client, previewImportOperation, request, IMPORT_TIMEOUT_MS);
}

export function confirmImport(client: FacilityClient, request: ImportRequest) {
  return callOperation(client, confirmImportOperation, request, IMPORT_TIMEOUT_MS);
}
