import { dailyEntrySchema } from "../../domain/book/dailyEntry";
import { getDocumentReference, type FacilityClient } from "../firebase/client";
import { parseSnapshot } from "../firebase/readSource";
import { runDocumentTransaction } from "../firebase/transaction";

/** Reads in a transaction, because a plain read is answered by an open listener, which can lag behind a commit. */
export function fetchEntryPhotoPaths(client: FacilityClient, entryId: string): Promise<string[]> {
  return runDocumentTransaction(getDocumentReference(client, "dailyEntries", entryId), (snapshot) =>
    snapshot.exists() ? parseSnapshot(dailyEntrySchema, snapshot).photoPaths : [],
  );
}
