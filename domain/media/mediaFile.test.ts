import { getSizeRefusal, getTypeRefusal } from "./fileRefusals";
import { getReducedDimensions, getUploadFormat, MAX_FILE_BYTES } from "./mediaFile";

test.each([
  [4032, 3024, { width: 2000, height: 1500 }],
  [3024, 4032, { width: 1500, height: 2000 }],
  [9000, 1, { width: 2000, height: 1 }],
  [2000, 2000, null],
  [800, 600, null],
])("an image of %d by %d is reduced to %j", (width, height, expected) => {
  expect(getReducedDimensions({ width, height })).toEqual(expected);
});

test.each([
  ["flyer.png", "image/png", { name: "flyer.png", mime: "image/png" }],
  ["IMG_0042.HEIC", "image/heic", { name: "IMG_0042.jpg", mime: "image/jpeg" }],
])("%s of type %s is uploaded as %j", (name, mime, expected) => {
  expect(getUploadFormat({ name, mime })).toEqual(expected);
});

test.each([
  [MAX_FILE_BYTES, null],
  [MAX_FILE_BYTES + 1, "menu.pdf was not added: it is 10.1 MB, and the limit is 10 MB."],
  [0, "menu.pdf was not added: the file is empty."],
])("the refusal of a file of %d bytes is %j", (byteCount, expected) => {
  expect(getSizeRefusal("menu.pdf", byteCount)).toBe(expected);
});

test.each(["image/gif", "application/msword", null])("a file of type %s is refused by name", (mime) => {
  expect(getTypeRefusal("menu", mime)).toBe(
    "menu was not added: only PDF, JPEG and PNG files can be attached.",
  );
});
