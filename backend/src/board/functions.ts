import { onDocumentCreated } from "firebase-functions/firestore";
import { recordReceiptOperation } from "../../../domain/board/postActions";
import type { BackendServices } from "../backendServices";
import { createEndpoint, defineHandler } from "../endpoint";
import { requestRedeliveryOnFailure } from "../push/requestRedelivery";
import { distributePost } from "./distributePost";
import { recordReceipt } from "./recordReceipt";

export function createBoardFunctions({ pushGateway }: BackendServices) {
  return {
    board: createEndpoint([defineHandler(recordReceiptOperation, "staff", recordReceipt)]),

    onStaffPostCreated: onDocumentCreated(
      { document: "facilities/{facilityId}/staffPosts/{postId}", retry: true },
      async (event) => {
        const { facilityId, postId } = event.params;
        requestRedeliveryOnFailure(await distributePost(pushGateway, facilityId, postId), event);
      },
    ),
  };
}
