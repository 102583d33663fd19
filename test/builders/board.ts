import type { PostReceiptAction, StaffPostAction } from "../../domain/board/postActions";
import { getAudienceKeys, type PostContent, type StaffPost } from "../../domain/board/staffPost";
import { TOKYO } from "./office";

const CREATED_AT = new Date("2026-01-07T00:00:00Z");

function buildPostContent(overrides: Partial<PostContent> = {}): PostContent {
  return {
    text: "Ben's inhaler is in the red bag.",
    imagePath: null,
    classIds: [],
    handover: false,
    ...overrides,
  };
}

export function buildStaffPost(overrides: Partial<StaffPost> = {}): StaffPost {
  return {
    ...buildPostContent(),
    id: "post",
    facilityId: "maple-lane",
    authorId: "sam",
    createdAt: CREATED_AT,
    postedAt: overrides.createdAt ?? CREATED_AT,
    seenBy: {},
    acknowledgedBy: {},
    ...overrides,
  };
}

/** The document as a client writes it. */
export function buildPostDocument(overrides: Partial<StaffPost> = {}) {
  const post = buildStaffPost(overrides);
  return { ...post, audienceKeys: getAudienceKeys(post) };
}

export function buildPublishAction(authorId = "sam", content: Partial<PostContent> = {}): StaffPostAction {
  return {
    id: "publication",
    kind: "staffPost",
    documentId: "post",
    authorId,
    at: CREATED_AT,
    timezone: TOKYO,
    intent: { type: "publish", content: buildPostContent(content) },
  };
}

export function buildDeleteAction(authorId = "sam"): StaffPostAction {
  return { ...buildPublishAction(authorId), id: "deletion", intent: { type: "delete" } };
}

export function buildReceiptAction(overrides: Partial<PostReceiptAction> = {}): PostReceiptAction {
  return {
    id: "receipt",
    kind: "postReceipt",
    documentId: overrides.authorId ?? "noor",
    authorId: "noor",
    at: new Date("2026-01-07T01:00:00Z"),
    timezone: TOKYO,
    receipt: "seen",
    postIds: ["post"],
    ...overrides,
  };
}
