import * as v from "valibot";
import type { MediaFile } from "../../domain/media/mediaFile";
import { selectAudience } from "../../domain/notices/audience";
import { noticeSchema, type Notice, type NoticeRead } from "../../domain/notices/notice";
import { getMinutesBetween } from "../../domain/time/zonedTime";
import { DEMO_NOTICES, type DemoNotice } from "./content/notices";
import { addMinutes, getPastInstant, getStaffId, type DemoRoster } from "./demoRoster";
import { renderPdf } from "./media/renderFiles";
import { storeFile } from "./media/storeFile";
import { createRandom } from "./random";

interface NoticeWithReads {
  notice: Notice;
  reads: NoticeRead[];
}

async function storeAttachments(facilityId: string, { id, title, pdf }: DemoNotice): Promise<MediaFile[]> {
  if (!pdf) return [];
  const bytes = await renderPdf(title, pdf.lines);
  const path = await storeFile(facilityId, { collection: "notices", id }, "application/pdf", bytes);
  return [{ path, name: pdf.name, mime: "application/pdf", size: bytes.length }];
}

async function buildDraft(roster: DemoRoster, demoNotice: DemoNotice): Promise<Notice> {
  const facilityId = roster.facility.id;
  return v.parse(noticeSchema, {
    ...demoNotice,
    facilityId,
    attachments: await storeAttachments(facilityId, demoNotice),
    status: "draft",
    createdBy: getStaffId(facilityId, "maria"),
    revision: 1,
    updatedAt: getPastInstant(roster, demoNotice.daysAgo, demoNotice.time),
  });
}

function markSent(roster: DemoRoster, draft: Notice, readProbability: number): NoticeWithReads {
  const random = createRandom(draft.id);
  const sentAt = draft.updatedAt;
  const audience = selectAudience(roster.guardians, draft.audienceClassIds);
  const pushedGuardians = audience.filter(({ pushToken }) => pushToken !== null);
  const reads = pushedGuardians
    .filter(() => random.drawBoolean(readProbability))
    .map((guardian) => ({
      id: `${draft.id}_${guardian.id}`,
      noticeId: draft.id,
      guardianId: guardian.id,
      readAt: addMinutes(sentAt, random.drawInteger(1, Math.min(240, getMinutesBetween(sentAt, roster.now)))),
    }));
  const acceptedCount = pushedGuardians.length;
  const notice: Notice = {
    ...draft,
    status: "sent",
    sentAt,
    audienceCount: audience.length,
    readCount: reads.length,
    push: {
      status: "finished",
      acceptedCount,
      failedCount: 0,
      noTokenCount: audience.length - acceptedCount,
    },
  };
  return { notice, reads };
}

/** Also stores the attachments. */
export async function buildNotices(roster: DemoRoster): Promise<NoticeWithReads[]> {
  const results: NoticeWithReads[] = [];
  for (const demoNotice of DEMO_NOTICES) {
    const draft = await buildDraft(roster, demoNotice);
    const { readProbability } = demoNotice;
    results.push(
      readProbability === null ? { notice: draft, reads: [] } : markSent(roster, draft, readProbability),
    );
  }
  return results;
}
