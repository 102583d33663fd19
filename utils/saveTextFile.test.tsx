import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { saveTextFile } from "./saveTextFile";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const REGISTER = { name: "register.csv", mimeType: "text/csv", text: "Child\r\n佐藤 陽菜" };

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test("the share sheet gets a file with the name, type and text", async () => {
  await saveTextFile(REGISTER);
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/register\.csv$/),
    expect.objectContaining({ mimeType: "text/csv" }),
  );
  expect(await getSharedFile().text()).toBe(REGISTER.text);
});

test("an export deletes the previous export's file", async () => {
  await saveTextFile(REGISTER);
  const previousFile = getSharedFile();
  await saveTextFile({ ...REGISTER, name: "roster-template.csv" });
  expect(previousFile.exists).toBe(false);
});
