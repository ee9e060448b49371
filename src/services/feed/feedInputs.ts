import { z } from 'zod/v3';
import { FEED_FORMATS } from '../../core/model/ioc';
import { normalizeUrl } from '../../core/url/normalizeUrl';
import { isLocalFileUrl } from '../http/HttpClient';
import { MAX_LIST_NAME_LENGTH } from '../ioc/iocInputs';

const MAX_FEED_URL_LENGTH = 2000;

export const feedSchema = z
  .object({
    url: z
      .string()
      .trim()
      .min(1, 'Enter the feed’s address.')
      .max(MAX_FEED_URL_LENGTH, 'Use at most 2,000 characters.')
      .transform((text, context) => {
        const url = /\s/.test(text) ? null : normalizeUrl(text);
        if (url && !isLocalFileUrl(url)) return url;
        context.addIssue({
          code: 'custom',
          message: 'Enter a web address, like https://example.com/feed.txt.',
        });
        return z.NEVER;
      }),
    /** An empty name becomes the feed's host. */
    name: z.string().trim().max(MAX_LIST_NAME_LENGTH, `Use at most ${MAX_LIST_NAME_LENGTH} characters.`),
    /** Null detects the format on every download. */
    format: z.enum(FEED_FORMATS).nullable(),
  })
  .transform(({ url, name, format }) => ({
    url: url.href,
    name: name || url.hostname.slice(-MAX_LIST_NAME_LENGTH),
    format,
  }));

export type FeedInput = z.input<typeof feedSchema>;
