import {crc32, deflateSync} from 'node:zlib';

// The signature and the IHDR chunk, which must come first.
const PNG_HEADER_BYTES = 33;

function encodeUInt32(value: number): Buffer {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
}

/** Declares the color space of png's pixels. sharp can only convert to a profile. */
export function assignIccProfile(png: Buffer, profile: Buffer): Buffer {
  // The profile's name, its terminator and compression method 0.
  const data = Buffer.concat([Buffer.from('icc\0\0'), deflateSync(profile)]);
  const typeAndData = Buffer.concat([Buffer.from('iCCP'), data]);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    encodeUInt32(data.length),
    typeAndData,
    encodeUInt32(crc32(typeAndData)),
    png.subarray(PNG_HEADER_BYTES),
  ]);
}
