import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const inputDirectory = mkdtempSync(join(tmpdir(), 'pretap-inspect-'));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

/** Runs the documented command from outside the project, on a relative path. */
function runInspect(command, content) {
  writeFileSync(join(inputDirectory, 'input.txt'), content);
  const npmArguments = [
    '--prefix',
    PROJECT_DIRECTORY,
    'run',
    '--silent',
    'inspect',
    '--',
    command,
    'input.txt',
  ];
  return spawnSync('npm', npmArguments, { cwd: inputDirectory, encoding: 'utf8' });
}

test('urls prints one result per line of a file with a BOM and CRLF', () => {
  const { stdout } = runInspect('urls', '\uFEFFExample.com\r\n\r\nftp://x\r\nhttp://203.0.113.7/\r\n');
  const invalidResult = { normalizedUrl: null, verdict: 'invalid', score: 0, ruleIds: [] };
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { input: 'Example.com', normalizedUrl: 'https://example.com/', verdict: 'safe', score: 0, ruleIds: [] },
    { input: '', ...invalidResult },
    { input: 'ftp://x', ...invalidResult },
    expect.objectContaining({ verdict: 'suspicious', ruleIds: expect.arrayContaining(['ip-host']) }),
  ]);
});

test('message prints the extracted links', () => {
  const { stdout } = runInspect('message', 'See example.com/a,\r\nor hxxp://bad[.]test.');
  expect(JSON.parse(stdout)).toEqual(['https://example.com/a', 'http://bad.test/']);
});

test('refuses a file that is not UTF-8', () => {
  const result = runInspect('urls', Buffer.from('bücher.de', 'latin1'));
  expect(result).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('not UTF-8') });
});

test('prints the usage for an unknown command', () => {
  expect(runInspect('links', '')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Usage'),
  });
});
