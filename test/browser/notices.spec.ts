import { FAILING_TOKEN_PREFIX, fetchPushes } from "../../dev/standIns/pushLog";
import { MINUTE_MS } from "../../domain/time/zonedTime";
import { buildDraftNotice, buildSentNotice } from "../builders/notices";
import { markNoticeRead, storeNotice } from "../support/testNotices";
import { expect, TABLET, test } from "./fixtures";
import { MediaFieldPage } from "./pages/MediaFieldPage";
import { NoticesPage } from "./pages/NoticesPage";

const FARM_TITLE = buildSentNotice().title;
const SNOW = { title: "Closing at 15:00 for snow", body: "Please collect your child by three." };

function buildPdf(name, byteCount) {
  return { name, mimeType: "application/pdf", buffer: Buffer.alloc(byteCount, "%PDF-1.7\n") };
}

test("acceptance 9: a 12 MB PDF is refused with a size message, and the draft stays", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const notices = new NoticesPage(device);
  await notices.openAs(facility, "maria");
  await notices.startDraft(SNOW);

  await new MediaFieldPage(device).addFiles(
    "files",
    buildPdf("big.pdf", 12 * 1024 * 1024),
    buildPdf("map.pdf", 2_000),
  );

  await expect(device.getText("big.pdf was not added: it is 12 MB, and the limit is 10 MB.")).toBeVisible();
  await expect
    .poll(() => facility.listDocuments("notices"))
    .toMatchObject([{ ...SNOW, attachments: [{ name: "map.pdf" }] }]);
});

test("acceptance 10: an emergency notice shows 0/N read, and 1/N once a guardian reads it", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const notices = new NoticesPage(device);
  await notices.openAs(facility, "maria");
  await notices.startDraft({ ...SNOW, category: "Emergency" });

  await device.getButton("Send").click();
  await expect(device.getText("Send to 3 parents?")).toBeVisible();
  await device.getSheetButton("Send emergency notice").click();

  await expect(device.getText("0/3 read")).toBeVisible();
  await expect.poll(() => fetchPushes(facility.getPushToken("ada"))).toMatchObject([{ priority: "high" }]);
  const [notice] = await facility.listDocuments("notices");
  await device.getButton("Back").click();
  await markNoticeRead(facility, "ada", notice.id);
  await expect(notices.getCard(SNOW.title)).toContainText("1/3 read");
});

test("acceptance 11: ten minutes after a reminder, the button is disabled and shows the wait", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const notices = new NoticesPage(device);
  await notices.openAs(facility, "maria");
  await storeNotice(
    facility,
    buildSentNotice({ lastRemindAt: new Date(Date.now() - 10 * MINUTE_MS), reminderCount: 1 }),
  );

  await notices.openReadStatus(FARM_TITLE);

  await expect(device.getButton("Remind unread in 50 min")).toBeDisabled();
});

test("acceptance 12: a teacher sees no New button and no drafts", async ({ facility, openDevice }) => {
  await storeNotice(facility, buildDraftNotice());
  const device = await openDevice();

  await new NoticesPage(device).openAs(facility, "noor");

  await expect(device.getText("No notices yet")).toBeVisible();
  await expect(device.getButton("New")).toHaveCount(0);
});

test("read status lists the families to call, and shows a failed reminder until a retry succeeds", async ({
  facility,
  openDevice,
}) => {
  const guardianPath = `guardians/${facility.getUid("bo")}`;
  await facility.mergeDocument(guardianPath, { pushToken: `${FAILING_TOKEN_PREFIX}bo` });
  await storeNotice(facility, buildSentNotice());
  await markNoticeRead(facility, "ada", "farm");
  const device = await openDevice({ viewport: TABLET });
  const notices = new NoticesPage(device);
  await notices.openAs(facility, "maria");

  await notices.openReadStatus(FARM_TITLE);
  await expect(device.getCard("Ben Ito").getByRole("button", { name: "Call Bo Ito" })).toBeVisible();
  await expect(device.getCard("Clara Voss")).toContainText("No push");
  await expect(device.getCard("Amara Okoye")).toHaveCount(0);

  await device.getButton("Remind unread").click();
  await expect(device.getCard("Summary")).toContainText("Reminder failed for 1 parent.");
  await facility.mergeDocument(guardianPath, { pushToken: facility.getPushToken("bo") });
  await device.getButton("Retry push").click();
  await expect(device.getCard("Summary")).toContainText("Reminder sent to 1 parent.");
});

test("a draft typed offline cannot be sent, reopens, syncs on reconnecting and can be deleted", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const notices = new NoticesPage(device);
  await notices.openAs(facility, "maria");
  await expect(device.getText("No notices yet")).toBeVisible();
  await device.setOffline(true);

  await notices.startDraft(SNOW);
  await expect(device.getButton("Send")).toBeDisabled();
  await expect(device.getText("Sending needs a connection.")).toBeVisible();
  await device.getButton("Back").click();
  await notices.getCard(SNOW.title).click();
  await expect(device.getField("Body")).toHaveValue(SNOW.body);

  await device.setOffline(false);
  await expect.poll(() => facility.listDocuments("notices")).toMatchObject([{ ...SNOW, status: "draft" }]);

  await device.getButton("Delete draft").click();
  await device.getSheetButton("Delete").click();
  await expect.poll(() => facility.listDocuments("notices")).toEqual([]);
  await expect(device.getText("No notices yet")).toBeVisible();
});

test("a follow-up keeps its audience, and a failed upload blocks Send until it is retried", async ({
  facility,
  openDevice,
}) => {
  await storeNotice(facility, buildSentNotice({ audienceClassIds: ["wrens"] }));
  const device = await openDevice({ viewport: TABLET });
  const notices = new NoticesPage(device);
  const media = new MediaFieldPage(device);
  await notices.openAs(facility, "maria");
  await device.getButton("Follow up").click();
  await device.setFault("uploadFails", true);

  await media.addFiles("files", buildPdf("map.pdf", 2_000));
  await expect(media.getRetryButton("map.pdf")).toBeVisible();
  await expect(device.getButton("Send")).toBeDisabled();
  await device.setFault("uploadFails", false);
  await media.getRetryButton("map.pdf").click();
  await expect(media.getStoredFile("map.pdf")).toBeVisible();
  await expect(notices.getAudienceChip("Wrens")).toBeChecked();

  await device.getButton("Send").click();
  await expect(device.getText("Write a message.")).toBeVisible();
  await device.getField("Body").fill("Here is the way to the farm.");
  await device.getButton("Send").click();
  await device.getSheetButton("Send letter").click();

  await expect(device.getText("0/1 read")).toBeVisible();
  await expect(media.getStoredFile("map.pdf")).toBeVisible();
});

test("opening the list clears the tab's badge, and scrolling loads older pages", async ({
  facility,
  openDevice,
}) => {
  const letters = Array.from({ length: 45 }, (_, index) =>
    buildSentNotice({ id: `letter-${index}`, title: `Letter ${index}`, sentAt: new Date(index * MINUTE_MS) }),
  );
  await Promise.all(letters.map((letter) => storeNotice(facility, letter)));
  await facility.mergeDocument(`noticeViews/${facility.getUid("noor")}`, { seenUntil: letters[42].sentAt });
  const device = await openDevice();
  const notices = new NoticesPage(device);
  await device.signIn(facility);
  await expect(device.getTab("Notices")).toContainText("2");

  await device.openTab("Notices");
  await expect(device.getTab("Notices")).toHaveText("Notices");

  await notices.getCard("Letter 44").hover();
  await expect(async () => {
    await device.page.mouse.wheel(0, 5_000);
    await expect(notices.getCard("Letter 0")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
