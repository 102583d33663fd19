import { runFacilityCommand } from "../support/facilityCommand";
import { expect, TABLET, test } from "./fixtures";
import { BookPage } from "./pages/BookPage";
import { OfficePage } from "./pages/OfficePage";
import { PasswordPage } from "./pages/PasswordPage";
import { TodayPage } from "./pages/TodayPage";

test("from an empty facility, an admin sets up a class and its teacher runs a day", async ({
  openDevice,
}) => {
  test.slow();
  const { credentials } = runFacilityCommand();
  const [tablet, phone] = await Promise.all([openDevice({ viewport: TABLET }), openDevice()]);
  const office = new OfficePage(tablet);
  const today = new TodayPage(phone);
  const book = new BookPage(phone);

  await test.step("the admin signs in and follows the set-up guide", async () => {
    await tablet.submitCredentials(credentials);
    await new PasswordPage(tablet).replaceIssuedPassword("the director's own");
    await tablet.getButton("Open the Office").click();

    await tablet.getButton(/Check your opening days/).click();
    await office.getChoice("checkbox", "Sat").click();
    await office.getChoice("checkbox", "Sun").click();
    await tablet.getButton("Save opening days").click();
    await expect(tablet.getText("Opening days saved")).toBeVisible();
    await office.goBack();

    await tablet.getButton(/Add your classes/).click();
    await office.addClass("Larks");
    await office.goBack();

    await tablet.getButton(/Add your children/).click();
    await office.startNewChild("Dev Rao", "Larks");
    await office.addFirstGuardian("Priya Rao", "020 7946 0123");
    await office.saveChild();
    await office.startNewChild("Elif Kaya", "Larks");
    await office.saveChild();
    await office.goBack();

    await office.openCard("Staff");
    await office.issueAccount("Lena Berg", "lena", "Larks");
  });

  await test.step("the teacher signs in with the issued password", async () => {
    await phone.submitCredentials({
      ...credentials,
      loginId: "lena",
      password: await office.readTemporaryPassword(),
    });
    await new PasswordPage(phone).replaceIssuedPassword("the teacher's own");
    await phone.getButton("Larks").click();
    await expect(today.getCount("Expected")).toHaveAccessibleName("2 Expected");
  });

  await test.step("the teacher stamps an arrival, sends an entry and stamps the departure", async () => {
    await today.getTile("Dev Rao").click();
    await phone.openTab("Book");
    await book.openEntry("Dev Rao");
    await book.addMeal("Lentil stew");
    await book.getNoteField().fill("A happy first day.");
    await phone.getButton("Send").click();
    await expect(phone.getText("Not read yet")).toBeVisible();
    await phone.getButton("Back").click();
    await phone.openTab("Today");
    await today.stampDeparture("Dev Rao");
  });

  await test.step("the admin's device shows the day", async () => {
    await office.goBack();
    await tablet.openTab("Today");
    await tablet.getButton("Larks").click();
    await expect(new TodayPage(tablet).getTile("Dev Rao")).toContainText("Departed");
    await tablet.openTab("Book");
    await expect(new BookPage(tablet).getRow("Dev Rao")).toContainText("Sent");
  });
});
