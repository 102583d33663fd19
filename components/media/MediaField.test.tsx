import { render, screen, userEvent, waitFor } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";
import { MESSAGES } from "../../constants/messages";
import { ServicesContext } from "../../contexts/ServicesContext";
import { SessionContext } from "../../contexts/SessionContext";
import { UploadQueueContext } from "../../contexts/UploadQueueContext";
import { usePendingImageRecovery } from "../../hooks/media/usePendingImageRecovery";
import { createUploadQueue } from "../../stores/media/uploadQueue";
import { createUploadStorage } from "../../stores/media/uploadStorage";
import { dismissToast } from "../../stores/toastStore";
import { createMemoryStorage } from "../../test/support/memoryStorage";
import { MediaField } from "./MediaField";

jest.mock("expo-image-picker");
jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }));
jest.mock("../../utils/media/prepareFile", () => ({
  prepareFile: async (uri) => ({ uri, size: uri.includes("empty") ? 0 : 900 }),
}));

const IDENTITY = { facilityId: "maple-lane", uid: "noor" };
const AMARA = { collection: "dailyEntries", id: "amara_2027-01-07", label: "Amara Okoye" };
const MEDIA_STORE = { upload: async () => {}, getUrl: async (path) => `https://media.invalid/${path}` };
const FIELD = <MediaField owner={AMARA} files={[]} maxCount={1} onRemove={() => {}} />;

let storage;
let handler;

beforeEach(() => {
  storage = createMemoryStorage();
  handler = jest.fn();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(dismissToast);

const pressButton = async (name) => userEvent.press(await screen.findByRole("button", { name }));

function buildPickerResult(...fileNames) {
  return {
    assets: fileNames.map((fileName) => ({ uri: `file:///${fileName}`, fileName, mimeType: "image/jpeg" })),
  };
}

function expectUpload(name) {
  return waitFor(() => expect(handler.mock.calls).toEqual([[expect.objectContaining({ name }), AMARA]]));
}

async function startApp(element, mediaStore = MEDIA_STORE) {
  const localCopies = { saveLocalCopy: async (_, uri) => uri, removeLocalCopy: async () => {} };
  const queue = createUploadQueue(createUploadStorage(storage, localCopies, IDENTITY), mediaStore);
  queue.addHandler({ collection: "dailyEntries" }, handler);
  await queue.start();
  render(
    <ServicesContext value={{ mediaStore }}>
      <SessionContext value={{ client: IDENTITY }}>
        <UploadQueueContext value={queue}>{element}</UploadQueueContext>
      </SessionContext>
    </ServicesContext>,
  );
}

test.each([
  ["camera", "requestCameraPermissionsAsync", /not allowed to use the camera/],
  ["library", "requestMediaLibraryPermissionsAsync", /not allowed to see your photos/],
])("denied %s access is explained, with a link to settings", async (source, requestName, expectedMessage) => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockClear();
  ImagePicker[requestName].mockResolvedValue({ granted: false });
  await startApp(FIELD);
  await pressButton(`Add from ${source}`);
  await pressButton("Open settings");
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("the library still works after the camera was denied", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult("tower.jpg"));
  await startApp(FIELD);
  await pressButton("Add from camera");
  await pressButton("Add from library");
  await expectUpload("tower.jpg");
});

test("a photo beyond maxCount is refused by name, and the rest are added", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult("tower.jpg", "nap.jpg"));
  await startApp(FIELD);
  await pressButton("Add from library");
  await expectUpload("tower.jpg");
  expect(screen.getByText("nap.jpg was not added: there is room for only 1.")).toBeOnTheScreen();
});

test("a refused file does not count towards maxCount", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult("empty.jpg", "tower.jpg"));
  await startApp(FIELD);
  await pressButton("Add from library");
  await expectUpload("tower.jpg");
});

test("a photo taken while the app was killed lands on the child it was taken for", async () => {
  function Recovery() {
    usePendingImageRecovery();
    return null;
  }
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await startApp(FIELD);
  await pressButton("Add from camera");
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValue(buildPickerResult("tower.jpg"));
  await startApp(<Recovery />);
  await expectUpload("tower.jpg");
});

test("without a MediaStore the field says so and offers no picker", async () => {
  await startApp(FIELD, null);
  expect(screen.getByText(MESSAGES.mediaNotSetUp)).toBeOnTheScreen();
  expect(screen.queryByRole("button")).toBeNull();
});
