import { getTopLevelDomain } from '../data/topLevelDomains';
import type { StaticRule } from './StaticRule';

/** The letters that a country's ordinary names use, and its top-level domains. Japanese and Korean mix scripts. */
const LETTERS_BY_COUNTRY: [letters: string, topLevelDomains: string][] = [
  [
    'a-zß-öø-ž\\u0219\\u021b',
    'al ar at be br ca cat ch cl cz de dk ee es eu fi fo fr hr hu ie is it li lt lu lv mx nl no nu nz pe pl pt ro se si sk tr',
  ],
  ['\\p{Script=Latin}', 'vn'],
  ['\\p{Script=Cyrillic}', 'bg by eu kz mk mn rs ru su ua бг бел ею мкд мон рф рус срб укр қаз москва'],
  ['\\p{Script=Greek}', 'cy eu gr ελ ευ'],
  ['\\p{Script=Hebrew}', 'il ישראל'],
  ['\\p{Script=Arabic}', 'ae eg ir jo ma qa sa tn مصر السعودية امارات ایران قطر تونس المغرب الاردن'],
  ['\\p{Script=Thai}', 'th ไทย'],
  ['\\p{Script=Devanagari}', 'in भारत'],
  ['\\p{Script=Armenian}', 'am հայ'],
  ['\\p{Script=Georgian}', 'ge გე'],
  ['a-z\\p{Script=Han}', 'cn hk mo sg tw 中国 中國 台灣 台湾 香港 公司 网络'],
  ['a-z\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}ー・', 'jp コム'],
  ['a-z\\p{Script=Hangul}', 'kr 한국'],
];

function fitsCountry(label: string, topLevelDomain: string): boolean {
  return LETTERS_BY_COUNTRY.some(
    ([letters, topLevelDomains]) =>
      topLevelDomains.split(' ').includes(topLevelDomain) &&
      new RegExp(`^[${letters}0-9-]+$`, 'u').test(label),
  );
}

export const internationalHostRule: StaticRule = {
  id: 'international-host',
  category: 'structure',
  severity: 'high',
  evaluateUrl({ url, lookalike }) {
    if (!url.hostname.includes('xn--')) return undefined;
    const topLevelDomain = getTopLevelDomain(url.unicodeHostname);
    const encodedLabels = url.hostname.split('.').slice(0, -1);
    const labels = url.unicodeHostname
      .split('.')
      .filter((_, index) => encodedLabels[index]?.startsWith('xn--'));
    const unusualLabel = labels.find(
      (label) => lookalike?.kind === 'confusable' || !fitsCountry(label, topLevelDomain),
    );
    if (unusualLabel === undefined) {
      return {
        severity: 'info',
        title: 'Written in a local alphabet',
        detail: `The name uses letters that are normal for .${topLevelDomain} sites. Some apps show it as ${url.hostname}.`,
        reason: 'This link is written in a local alphabet.',
      };
    }
    return {
      title: 'Unusual letters in the name',
      detail: `“${unusualLabel}” contains special characters, which can pass for ordinary letters. Its real spelling is ${url.hostname}.`,
      reason: 'This link uses unusual letters that can imitate another site.',
      evidence: { deceptiveText: unusualLabel },
    };
  },
};
