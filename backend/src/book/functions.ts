import { onDocumentUpdated } from "firebase-functions/firestore";
import { applyEntryActionOperation, markParentEntryReadOperation } from "../../../domain/book/operations";
import type { BackendServices } from "../backendServices";
import { createEndpoint, defineHandler } from "../endpoint";
import { requestRedeliveryOnFailure } from "../push/requestRedelivery";
import { createGuardianEndpoint } from "./guardianEndpoint";
import { markParentEntryRead } from "./markParentEntryRead";
import { pushDailyEntry } from "./pushDailyEntry";
import { storeEntryAction } from "./storeEntryAction";

export function createBookFunctions({ pushGateway }: BackendServices) {
  return {
    book: createEndpoint([
      defineHandler(applyEntryActionOperation, "staff", storeEntryAction),
      defineHandler(markParentEntryReadOperation, "staff", markParentEntryRead),
    ]),

    guardianBook: createGuardianEndpoint(),

    dailyEntryPush: onDocumentUpdated(
      { document: "facilities/{facilityId}/dailyEntries/{entryId}", retry: true },
      async (event) => {
        const { data, params } = event;
        if (data && data.before.get("status") !== data.after.get("status"))
          requestRedeliveryOnFailure(await pushDailyEntry(pushGateway, params.facilityId, data.after), event);
      },
    ),
  };
}
