// Offsets follow the OpenType specification: the table directory, the `head` table and GSUB's FeatureList.

const LIGATURE_FEATURE_TAGS = ['calt', 'clig', 'liga'];
const FILE_CHECKSUM = 0xb1b0afba;

interface Table {
  recordOffset: number;
  bytes: Buffer;
}

/** Returns a copy of a TrueType font whose default ligature features have no lookups. */
export function removeLigatures(sourceFont: Buffer): Buffer {
  const font = Buffer.from(sourceFont);
  const substitutions = findTable(font, 'GSUB');
  for (const feature of listLigatureFeatures(font)) feature.writeUInt16BE(0, 2);

  font.writeUInt32BE(computeChecksum(substitutions.bytes), substitutions.recordOffset + 4);
  const header = findTable(font, 'head').bytes;
  header.writeUInt32BE(0, 8);
  header.writeUInt32BE((FILE_CHECKSUM - computeChecksum(font)) >>> 0, 8);
  return font;
}

export function countLigatureLookups(font: Buffer): number {
  return listLigatureFeatures(font).reduce((sum, feature) => sum + feature.readUInt16BE(2), 0);
}

/** Each result is a view of `font` that starts at a Feature table. */
function listLigatureFeatures(font: Buffer): Buffer[] {
  const { bytes } = findTable(font, 'GSUB');
  const featureList = bytes.subarray(bytes.readUInt16BE(6));
  return Array.from({ length: featureList.readUInt16BE(0) }, (_, index) => 2 + 6 * index)
    .filter((recordOffset) => LIGATURE_FEATURE_TAGS.includes(readTag(featureList, recordOffset)))
    .map((recordOffset) => featureList.subarray(featureList.readUInt16BE(recordOffset + 4)));
}

/** The table's `bytes` are a view of `font`, with the padding to a multiple of 4 bytes. */
function findTable(font: Buffer, tag: string): Table {
  const recordOffsets = Array.from({ length: font.readUInt16BE(4) }, (_, index) => 12 + 16 * index);
  const recordOffset = recordOffsets.find((offset) => readTag(font, offset) === tag);
  if (recordOffset === undefined) throw new Error(`font has no table with tag=${tag}`);
  const start = font.readUInt32BE(recordOffset + 8);
  const paddedLength = Math.ceil(font.readUInt32BE(recordOffset + 12) / 4) * 4;
  return { recordOffset, bytes: font.subarray(start, start + paddedLength) };
}

function readTag(bytes: Buffer, offset: number): string {
  return bytes.toString('latin1', offset, offset + 4);
}

function computeChecksum(bytes: Buffer): number {
  let sum = 0;
  for (let offset = 0; offset < bytes.length; offset += 4) sum = (sum + bytes.readUInt32BE(offset)) >>> 0;
  return sum;
}
