import { createExportFile } from '../../../test/support/createExportFile';
import { parseExportFile } from './parseExportFile';

const file = createExportFile({ scanCount: 100 });
const text = JSON.stringify(file);

function parseEdited(editFile) {
  const editedFile = JSON.parse(text);
  editFile(editedFile);
  return parseExportFile(Buffer.from(JSON.stringify(editedFile)));
}

test.each([
  ['one line', text],
  ['a BOM', `\ufeff${text}`],
  ['indentation and CRLF', JSON.stringify(file, null, 2).replaceAll('\n', '\r\n')],
  ['reversed keys', JSON.stringify(Object.fromEntries(Object.entries(file).reverse()))],
])('an export saved with %s gives the same data', async (_name, content) => {
  const { format, version, ...expectedData } = file;
  expect(await parseExportFile(Buffer.from(content))).toEqual(expectedData);
});

test('characters that span two chunks stay whole', async () => {
  const note = '🙂é'.repeat(20_000);
  const { iocEntries } = await parseEdited((edited) => (edited.iocEntries[0].note = note));
  expect(iocEntries[0].note).toBe(note);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['an IOC list', Buffer.from('bad.test\nworse.test\n')],
  ['a JSON array', Buffer.from('[{"value":"bad.test"}]')],
  ['another app’s JSON', Buffer.from('{"version":1,"history":[]}')],
  ['a picture', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16])],
])('%s is not an export', async (_name, bytes) => {
  await expect(parseExportFile(bytes)).rejects.toThrow('This isn’t a Pretap export');
});

test('a truncated export is called incomplete', async () => {
  await expect(parseExportFile(Buffer.from(text.slice(0, -40)))).rejects.toThrow('incomplete or damaged');
});

test('an export with text before it is called damaged', async () => {
  await expect(parseExportFile(Buffer.from(`// My backup\n${text}`))).rejects.toThrow(
    'incomplete or damaged',
  );
});

test('a UTF-16 export names the encoding', async () => {
  await expect(parseExportFile(Buffer.from(`\ufeff${text}`, 'utf16le'))).rejects.toThrow('UTF-16');
});

test('a newer version asks for an update, whatever its content', async () => {
  const bytes = Buffer.from('{"scans":[{"shape":"new"}],"version":2,"format":"pretap-export"}');
  await expect(parseExportFile(bytes)).rejects.toThrow('Update Pretap');
});

test.each([
  ['a link that is not http', 'scan 2', ({ scans }) => (scans[1].normalizedUrl = 'javascript:alert(1)')],
  ['a hop that is not http', 'scan 1', ({ scans }) => (scans[0].hops[0].url = 'file:///etc/hosts')],
  ['a feed that is not http', 'feed 1', ({ feeds }) => (feeds[0].url = 'file:///feed.txt')],
  ['an id that is a path', 'scan 1', ({ scans }) => (scans[0].id = '../settings')],
  ['a repeated id', 'scan 2', ({ scans }) => (scans[1].id = scans[0].id)],
  ['a time that no date has', 'history item 1', ({ history }) => (history[0].at = 9e15)],
  ['a public suffix', 'list entry 1', ({ iocEntries }) => (iocEntries[0].value = 'co.uk')],
  [
    'a regex over the size limit',
    'list entry 1',
    ({ iocEntries }) => Object.assign(iocEntries[0], { type: 'regex', value: '.{999}' }),
  ],
  ['an entry without its list', 'list entry 2', ({ iocEntries }) => (iocEntries[1].listId = 'gone')],
  ['a feed list without its feed', 'list 1', ({ feeds }) => feeds.pop()],
  ['a feed without its list', 'feed 1', ({ iocLists }) => iocLists.pop()],
  ['a scan without its parent', 'scan 1', ({ scans }) => (scans[0].parentScanId = 'gone')],
  ['an event without its scan', 'history item 1', ({ scans }) => scans.shift()],
  [
    'an event that shows another link',
    'history item 1',
    ({ history }) => (history[0].summary = 'https://a.test/'),
  ],
])('%s is refused, naming %s', async (_name, expectedRecord, editFile) => {
  await expect(parseEdited(editFile)).rejects.toThrow(`: ${expectedRecord} isn’t valid`);
});

test('an indicator is put in canonical form', async () => {
  const { iocEntries } = await parseEdited((edited) => (edited.iocEntries[0].value = 'Bad.Test.'));
  expect(iocEntries[0].value).toBe('bad.test');
});

test.each(['queued', 'running'])('a %s scan becomes an interrupted one', async (status) => {
  const { scans } = await parseEdited((edited) => (edited.scans[0].status = status));
  expect(scans[0]).toMatchObject({
    status: 'failed',
    errorCode: 'interrupted',
    verdict: 'unknown',
    score: 35,
  });
});
