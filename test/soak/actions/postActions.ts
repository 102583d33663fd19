import { isUnseenBy } from "../../../domain/board/staffPost";

export function generatePost({ stamp, random }) {
  const content = { text: stamp.id, imagePath: null, classIds: [], handover: random.drawBoolean(0.2) };
  return { ...stamp, kind: "staffPost", documentId: stamp.id, intent: { type: "publish", content } };
}

export function generatePostDeletion({ view, stamp }) {
  const post = view.posts.find(({ authorId }) => authorId === stamp.authorId);
  return post ? { ...stamp, kind: "staffPost", documentId: post.id, intent: { type: "delete" } } : null;
}

export function generatePostReceipt({ view, stamp }) {
  const post = view.posts.find((candidate) => isUnseenBy(candidate, view.user));
  return post
    ? { ...stamp, kind: "postReceipt", documentId: stamp.authorId, receipt: "seen", postIds: [post.id] }
    : null;
}
