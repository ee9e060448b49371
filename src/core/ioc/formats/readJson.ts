import type { ProgressSlicer } from '../../async/ProgressSlicer';
import type { IocFileBuilder } from '../file/IocFileBuilder';
import { IocFileError } from '../IocFileError';
import { parseIndicator } from '../parseIndicator';
import { type JsonRecord, JsonRecordFinder } from './findJsonRecords';
import { readStixObject } from './readStixObject';
import { RecordReader } from './RecordReader';

export async function readJson(
  documents: unknown[],
  builder: IocFileBuilder,
  slicer: ProgressSlicer,
): Promise<void> {
  // The records are collected first, because progress needs their count.
  const finder = new JsonRecordFinder();
  const records: JsonRecord[] = [];
  for (const document of documents) {
    for (const record of finder.findRecords(document)) {
      records.push(record);
      if (slicer.isYieldDue()) await slicer.yieldNow();
    }
  }
  const isEmptyArray = Array.isArray(documents[0]) && documents[0].length === 0;
  if (records.every(({ kind }) => kind === 'unrecognized') && !isEmptyArray) {
    throw new IocFileError(
      'No indicators were found in this JSON. Put each one in a field named “value”, “url”, “domain” or “ip”.',
    );
  }

  const recordReader = new RecordReader(builder);
  for (const record of records) {
    if (slicer.isYieldDue()) await slicer.yieldNow(builder.lineNumber / records.length);
    builder.lineNumber += 1;
    if (record.kind === 'stix') {
      readStixObject(record.object, builder);
    } else if (record.kind === 'text') {
      if (record.text.trim() !== '') builder.addResult(parseIndicator(record.text), record.text, null);
    } else if (
      record.kind === 'unrecognized' ||
      !recordReader.addRecord(Object.values(record.object), record.layout)
    ) {
      builder.addSkip(JSON.stringify(record.object), 'This record has no value.');
    }
  }
}
