import { applyReceipt, createStaffPost } from "../../domain/board/postActions";
import { awaitsAcknowledgement, getAudienceKeys, type StaffPost } from "../../domain/board/staffPost";
import { DEMO_POSTS, type DemoPost } from "./content/posts";
import { addMinutes, createStamp, getPastInstant, getStaffId, type DemoRoster } from "./demoRoster";
import { SCENES } from "./media/scenes";
import { storeDrawing } from "./media/storeFile";

type StoredPost = StaffPost & { audienceKeys: string[]; awaitingIds: string[] };

async function buildPost(roster: DemoRoster, demoPost: DemoPost): Promise<StoredPost> {
  const { id, text, classIds, handover, scene } = demoPost;
  const facilityId = roster.facility.id;
  const authorId = getStaffId(facilityId, demoPost.authorLoginId);
  const stamp = createStamp(roster, authorId, getPastInstant(roster, demoPost.daysAgo, demoPost.time));
  const imagePath = scene
    ? await storeDrawing(facilityId, { collection: "staffPosts", id: authorId }, SCENES[scene])
    : null;
  const content = { text, classIds, handover, imagePath };

  let post = createStaffPost(
    facilityId,
    { ...stamp, kind: "staffPost", documentId: id, intent: { type: "publish", content } },
    content,
  );
  for (const [index, loginId] of demoPost.readerLoginIds.entries()) {
    const readerId = getStaffId(facilityId, loginId);
    post = applyReceipt(post, {
      ...createStamp(roster, readerId, addMinutes(stamp.at, 2 * (index + 1))),
      kind: "postReceipt",
      documentId: readerId,
      receipt: handover ? "acknowledged" : "seen",
      postIds: [id],
    });
  }
  const awaitingStaff = roster.staff.filter((staffUser) => awaitsAcknowledgement(post, staffUser));
  return {
    ...post,
    audienceKeys: getAudienceKeys(post),
    awaitingIds: awaitingStaff.map((staffUser) => staffUser.id),
  };
}

/** Also stores the images. */
export async function buildPosts(roster: DemoRoster): Promise<StoredPost[]> {
  const posts: StoredPost[] = [];
  for (const demoPost of DEMO_POSTS) posts.push(await buildPost(roster, demoPost));
  return posts;
}
