import { parseIocText, summarizeIocText } from '../../../../test/support/parseIocText';

async function expectSummary(_description, lines, entries, skippedLineNumbers = []) {
  expect(await summarizeIocText(lines.join('\n'))).toEqual({ entries, skippedLineNumbers });
}

describe('published feeds', () => {
  test.each([
    [
      'URLhaus',
      [
        '####',
        '# Banner',
        '# id,dateadded,url,url_status,threat,urlhaus_link',
        '"1","2026-01-02 03:04:05","http://bad.test/a,b","online","malware_download","https://feed.example/url/1/"',
      ],
      ['url http://bad.test/a,b # malware_download'],
      [],
    ],
    [
      'PhishTank',
      [
        'phish_id,url,phish_detail_url,submission_time,verified,target',
        '1,https://bad.test/p,https://feed.example/1,2026-01-02T03:04:05+00:00,yes,Other',
        '2,https://bad.test/q,https://feed.example/2,2026-01-02T03:04:05+00:00,yes,Bank',
      ],
      ['url https://bad.test/p', 'url https://bad.test/q # Bank'],
      [],
    ],
    [
      'ThreatFox',
      [
        '# "first_seen_utc","ioc_id","ioc_value","ioc_type","malware_alias","malware_printable"',
        '"2026-01-02 03:04:05", "1", "203.0.113.5:443", "ip:port", "A,B", "Remcos"',
        '"2026-01-02 03:04:05", "2", "d41d8cd98f00b204e9800998ecf8427e", "md5_hash", "None", "Remcos"',
        '"2026-01-02 03:04:05", "3", "http://bad.test/a,b", "url", "None", "Unknown malware"',
        '# Number of entries: 3',
      ],
      ['ip 203.0.113.5 # Remcos', 'url http://bad.test/a,b'],
      [3],
    ],
    [
      'AbuseIPDB, whose domain is the provider’s',
      ['ipAddress,isp,domain', '203.0.113.5,Provider,provider.example'],
      ['ip 203.0.113.5'],
      [],
    ],
    [
      'Microsoft Defender, with an allow rule',
      ['IndicatorType,IndicatorValue,Action', 'DomainName,bad.test,Block', 'DomainName,good.test,Allowed'],
      ['domain bad.test'],
      [3],
    ],
    [
      'OTX, with a fingerprint that looks like an IPv6 address',
      [
        '"Indicator type","Indicator"',
        '"domain","bad.test"',
        '"SSLCertFingerprint","aa:bb:cc:dd:ee:ff:00:11"',
      ],
      ['domain bad.test'],
      [3],
    ],
    [
      'Zeek',
      ['#fields\tindicator\tindicator_type', 'bad.test\tIntel::DOMAIN', 'invoice.zip\tIntel::FILE_NAME'],
      ['domain bad.test'],
      [3],
    ],
    [
      'MISP',
      [
        'uuid,event_id,category,type,value,comment,to_ids,date',
        'u1,1,Network activity,domain|ip,"a.test|203.0.113.5","C2",1,1767225600',
        'u2,1,Payload delivery,filename,"a.zip","",1,1767225600',
        'u3,1,Network activity,domain,"context.test","",0,1767225600',
      ],
      ['domain a.test # C2', 'ip 203.0.113.5 # C2'],
      [3],
    ],
  ])('%s', expectSummary);
});

describe('headers', () => {
  test.each([
    [
      'a title and semicolons',
      ['My indicators', '', 'Note;Value', '"seen; twice";bad.test', ';'],
      ['domain bad.test # seen; twice'],
      [],
    ],
    [
      'a title with a column name and a link',
      ['Domain,Finance', 'Source,https://feed.example/', 'value,note', 'bad.test,a'],
      ['domain bad.test # a'],
      [],
    ],
    ['a sep= line', ['sep=;', 'IOC Value;Description', 'bad.test;a, b'], ['domain bad.test # a, b'], []],
    ['tabs', ['Indicator\tComment', 'bad.test\ta'], ['domain bad.test # a'], []],
    ['pipes', ['ip | note', '203.0.113.5 | a'], ['ip 203.0.113.5 # a'], []],
    ['a numbering column named #', ['#,value,note', '1,bad.test,a'], ['domain bad.test # a'], []],
    [
      'a repeated header',
      ['value,note', 'a.test,', 'value,note', 'b.test,'],
      ['domain a.test', 'domain b.test'],
      [],
    ],
    ['no rows', ['value,note'], [], []],
    ['only regexes', ['type,value', 'regex,kit-1'], ['regex kit-1'], []],
    [
      'value wins over url',
      ['url,value', 'https://report.example/,bad.test', 'https://report.example/,'],
      ['domain bad.test'],
      [3],
    ],
    [
      'a row’s URL wins over its host',
      ['ip,domain,url', '203.0.113.5,a.test,http://a.test/x', '203.0.113.6,b.test,'],
      ['url http://a.test/x', 'domain b.test'],
      [],
    ],
    [
      'a link beside a domain is a reference',
      ['domain,link', 'bad.test,https://report.example/1', ',https://report.example/2'],
      ['domain bad.test'],
      [3],
    ],
    [
      'without a URL, the leftmost column wins',
      ['ip,hostname', '203.0.113.5,provider.example'],
      ['ip 203.0.113.5'],
      [],
    ],
    ['a link alone is the value', ['link,note', 'http://bad.test/a,'], ['url http://bad.test/a'], []],
    [
      'lists side by side',
      ['Domains,IPs', 'a.test,203.0.113.5', 'b.test,'],
      ['domain a.test', 'ip 203.0.113.5', 'domain b.test'],
      [],
    ],
  ])('%s', expectSummary);

  test.each([
    ['indicators under an unknown name', 'name,website\nAcme,acme.test\nBeta,beta.test'],
    ['no indicators', 'name,age\nAda,36'],
  ])('a table with %s is refused', async (_description, text) => {
    await expect(parseIocText(text)).rejects.toThrow(/No column of indicators was found among “name”/);
  });
});

describe('without a header', () => {
  test.each([
    [
      'values and notes',
      ['1,a.test,phishing', '2,b.test,malware'],
      ['domain a.test # phishing', 'domain b.test # malware'],
      [],
    ],
    [
      'a type column',
      ['domain,a.test', 'filename,a.zip', 'domain,not valid', 'ip,203.0.113.5'],
      ['domain a.test', 'ip 203.0.113.5'],
      [2, 3],
    ],
    [
      'a reference column',
      ['a.test,Used by a bot,http://feed.example/a'],
      ['domain a.test # Used by a bot'],
      [],
    ],
    [
      'only values',
      ['a.test, b.test', '203.0.113.5,c.test,d.test'],
      ['domain a.test', 'domain b.test', 'ip 203.0.113.5', 'domain c.test', 'domain d.test'],
      [],
    ],
    [
      'URLs in regular rows',
      ['http://a.test/1,kit', 'http://a.test/2,kit', 'http://a.test/3,kit'],
      ['url http://a.test/1 # kit', 'url http://a.test/2 # kit', 'url http://a.test/3 # kit'],
      [],
    ],
    [
      'a hash in the first row',
      ['d41d8cd98f00b204e9800998ecf8427e,dropper', 'a.test,server'],
      ['domain a.test # server'],
      [1],
    ],
  ])('%s', expectSummary);
});

describe('rows', () => {
  test.each([
    [
      'a declared type',
      ['type,value', 'File name,a.zip', 'url,a.test', 'hostname,203.0.113.5', 'phishing,b.test'],
      ['url https://a.test/', 'ip 203.0.113.5', 'domain b.test'],
      [2],
    ],
    [
      'a note on several lines',
      ['value,note', 'a.test,"one', 'other.test', '# two"', 'co.uk,', 'b.test,"say ""hi"""'],
      ['domain a.test # one other.test # two', 'domain b.test # say "hi"'],
      [5],
    ],
    [
      'a quote that never closes',
      ['value,note', 'a.test,"open', 'b.test,x', 'c.test,"y"'],
      ['domain b.test # x', 'domain c.test # y'],
      [2],
    ],
    [
      'a quote in a comment',
      ['value,note', '# a,"b', 'a.test,x"', 'b.test,y'],
      ['domain a.test # x"', 'domain b.test # y'],
      [],
    ],
    [
      'an unquoted comma in a URL',
      ['url,note', 'http://a.test/1,2,kit', 'http://b.test/,kit,,'],
      ['url http://b.test/ # kit'],
      [2],
    ],
  ])('%s', expectSummary);

  test('cells on several lines stay whole across batches', async () => {
    const rows = Array.from({ length: 300 }, (_, index) => `host-${index}.test,"one\nother.test\nthree"`);

    const file = await parseIocText(['value,note', ...rows, 'co.uk,'].join('\n'));

    expect(file.entries).toHaveLength(300);
    expect(file).toMatchObject({ duplicateCount: 0, skips: [{ lineNumber: 902 }] });
  });
});

test('a table of hashes and their report links is refused', async () => {
  const text = 'md5,link\nd41d8cd98f00b204e9800998ecf8427e,https://report.example/1';

  await expect(parseIocText(text)).rejects.toThrow(/No column of indicators/);
});
