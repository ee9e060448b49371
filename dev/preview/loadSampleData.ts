import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { ScanKind, ScanTrigger } from '../../src/core/model/scan';
import { normalizeUrl } from '../../src/core/url/normalizeUrl';
import type { PreviewDevice } from './PreviewDevice';

const SAMPLE_FILE =
  'value,note\nparcel-fee.test,Fake delivery texts\nhttps://worse.test/login,\n198.51.100.0/24,\n';

const SAMPLE_MESSAGES = [
  { sourceApp: 'example.mail', text: 'Your receipt: https://shop.example/orders/' },
  { sourceApp: 'example.messages', text: 'Look at this https://news.example/story/' },
  { sourceApp: 'example.workchat', text: 'Agenda is at https://wiki.example/agenda/' },
];
const MESSAGE_COUNTS_BY_DAY = [5, 9, 4, 12, 7, 14, 8];

/** Fills the database through the real services, as a week of use would. Only fixture hosts are contacted. */
export async function loadSampleData(device: PreviewDevice): Promise<void> {
  const { services, standIns } = device;

  async function runAtAge(ageHours: number, action: () => Promise<unknown>): Promise<void> {
    standIns.clock.advanceBy(-hoursToMilliseconds(ageHours));
    await action();
    standIns.clock.advanceBy(hoursToMilliseconds(ageHours));
  }

  async function scanLink(link: string, kind: ScanKind, trigger: ScanTrigger = 'manual'): Promise<void> {
    const url = normalizeUrl(link);
    if (!url) throw new Error(`Sample link is invalid: ${link}`);
    if (kind === 'static') await services.scans.runStaticScan(url, { trigger });
    else await services.scans.startFullScan(url, { trigger });
  }

  await device.turnShieldOn();
  for (const [dayIndex, messageCount] of MESSAGE_COUNTS_BY_DAY.entries()) {
    await runAtAge(24 * (MESSAGE_COUNTS_BY_DAY.length - 1 - dayIndex), async () => {
      for (let index = 0; index < messageCount; index += 1) {
        const message = SAMPLE_MESSAGES[index % SAMPLE_MESSAGES.length];
        if (message) await device.postNotification(`${message.text}${dayIndex}-${index}`, message.sourceApp);
      }
    });
  }

  await runAtAge(74, () => device.postNotification('Unpaid toll, pay at http://203.0.113.24/parcel'));
  await runAtAge(50, () =>
    services.iocLists.createList('Mine', { type: null, value: 'bad.test', note: 'Seen in a text message' }),
  );
  await runAtAge(29, () => scanLink('maps.example.org/place/station', 'static', 'share'));
  await runAtAge(27, async () => {
    const file = { name: 'campaign.csv', bytes: new TextEncoder().encode(SAMPLE_FILE) };
    await services.iocImports.importFile(await services.iocImports.previewFile(file), file.name);
  });
  await runAtAge(25, async () => {
    const { feed } = await services.feeds.addFeed({
      url: 'https://feeds.example/feeds/plain.txt',
      name: 'Phishing feed',
      format: null,
    });
    await services.feeds.refreshFeed(feed.id);
  });
  await runAtAge(3, () => scanLink('203.0.113.7/pay', 'static'));
  await runAtAge(2, () => scanLink('daily.example/news', 'dynamic'));
  await runAtAge(0.07, () => device.postNotification('Account locked! https://paypa1-login.example/verify'));
}
