import { getNamePlacement, getTileLayout } from "./tileLayout";

const SMALL_PHONE = { width: 360, height: 640, fontScale: 1 };

test.each([
  ["a phone", 2, SMALL_PHONE],
  ["a phone at 200 % text size", 1, { ...SMALL_PHONE, fontScale: 2 }],
  ["an upright tablet", 4, { width: 820, height: 1180, fontScale: 1 }],
  ["a landscape tablet", 5, { width: 1180, height: 820, fontScale: 1 }],
])("the column count on %s is %i", (_description, expectedCount, window) => {
  expect(getTileLayout(window).columnCount).toBe(expectedCount);
});

test.each([
  ["Amara Okoye", "beside"],
  ["長谷川 さくら", "beside"],
  ["Christopher Papadopoulos", "below"],
  ["Nguyễn Thị Phương Thảo", "below"],
  ["Maximiliana Featherstonehaugh", "belowInSmallText"],
])("on a small phone, the placement of %s is %s", (name, expectedPlacement) => {
  expect(getNamePlacement(name, getTileLayout(SMALL_PHONE))).toBe(expectedPlacement);
});
