const ITEM_ID = 1;
const ANTICLOCKWISE_QUARTER_TURNS = 3;
const ESSENTIAL_FLAG = 0x80;

function encodeIntegers(byteCount: number, ...values: number[]): Buffer {
  const buffer = Buffer.alloc(byteCount * values.length);
  values.forEach((value, index) =>
    buffer.writeUIntBE(value, index * byteCount, byteCount),
  );
  return buffer;
}

function buildBox(type: string, ...parts: (Buffer | string)[]): Buffer {
  const content = Buffer.concat(
    [type, ...parts].map(part => Buffer.from(part)),
  );
  return Buffer.concat([encodeIntegers(4, content.length + 4), content]);
}

/** A box that starts with version 0 and no flags. */
function buildFullBox(type: string, ...parts: (Buffer | string)[]): Buffer {
  return buildBox(type, Buffer.alloc(4), ...parts);
}

function findBox(file: Buffer, type: string): Buffer {
  const start = file.indexOf(type) - 4;
  return file.subarray(start, start + file.readUInt32BE(start));
}

/** Moves the frame of a one-frame HEVC MP4 into a HEIC file that rotates it clockwise. */
export function wrapInHeic(clip: Buffer, {width, height}): Buffer {
  const fileType = buildBox('ftyp', 'heic', Buffer.alloc(4), 'mif1', 'heic');
  const mediaData = findBox(clip, 'mdat');
  const boxHeaderLength = 8;
  const location = buildFullBox(
    'iloc',
    // Four-byte offsets and lengths; one item, in this file, with one extent.
    encodeIntegers(2, 0x4400, 1, ITEM_ID, 0, 1),
    encodeIntegers(
      4,
      fileType.length + boxHeaderLength,
      mediaData.length - boxHeaderLength,
    ),
  );
  const properties = [
    findBox(clip, 'hvcC'),
    buildFullBox('ispe', encodeIntegers(4, width, height)),
    buildBox('irot', encodeIntegers(1, ANTICLOCKWISE_QUARTER_TURNS)),
  ];
  const associations = buildFullBox(
    'ipma',
    encodeIntegers(4, 1),
    encodeIntegers(2, ITEM_ID),
    encodeIntegers(
      1,
      properties.length,
      ESSENTIAL_FLAG + 1,
      2,
      ESSENTIAL_FLAG + 3,
    ),
  );
  const metadata = buildFullBox(
    'meta',
    buildFullBox('hdlr', Buffer.alloc(4), 'pict', Buffer.alloc(13)),
    buildFullBox('pitm', encodeIntegers(2, ITEM_ID)),
    location,
    buildFullBox(
      'iinf',
      encodeIntegers(2, 1),
      // Version 2 is the first that names the item's type.
      buildBox(
        'infe',
        encodeIntegers(1, 2, 0, 0, 0),
        encodeIntegers(2, ITEM_ID, 0),
        'hvc1\0',
      ),
    ),
    buildBox('iprp', buildBox('ipco', ...properties), associations),
  );
  return Buffer.concat([fileType, mediaData, metadata]);
}
