const TAGS = { orientation: 0x0112, gpsDirectory: 0x8825, gpsLatitudeReference: 0x0001 };
const TYPES = { ascii: 2, short: 3, long: 4 };

export const UPRIGHT_ORIENTATION = 1;
export const ROTATE_CLOCKWISE_ORIENTATION = 6;

/** A little-endian TIFF directory. Each entry is `[tag, type, count, value]`. */
function buildDirectory(entries) {
  const directory = Buffer.alloc(2 + entries.length * 12 + 4);
  let offset = directory.writeUInt16LE(entries.length);
  for (const [tag, type, count, value] of entries) {
    offset = directory.writeUInt16LE(tag, offset);
    offset = directory.writeUInt16LE(type, offset);
    offset = directory.writeUInt32LE(count, offset);
    offset = directory.writeUInt32LE(value, offset);
  }
  return directory;
}

/** Inserts an Exif segment with `orientation` and a GPS directory into `jpeg`, as a camera does. */
export function addCameraTags(jpeg: Buffer, orientation: number) {
  const tiffHeader = Buffer.from("49492a0008000000", "hex");
  const gpsDirectoryOffset = 38;
  const payload = Buffer.concat([
    Buffer.from("Exif\0\0"),
    tiffHeader,
    buildDirectory([
      [TAGS.orientation, TYPES.short, 1, orientation],
      [TAGS.gpsDirectory, TYPES.long, 1, gpsDirectoryOffset],
    ]),
    buildDirectory([[TAGS.gpsLatitudeReference, TYPES.ascii, 2, "N".charCodeAt(0)]]),
  ]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, payload, jpeg.subarray(2)]);
}
