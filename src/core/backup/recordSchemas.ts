import { z } from 'zod/v3';
import { hasWebScheme } from '../ioc/values/parseUrlValue';
import {
  FINDING_CATEGORIES,
  IOC_MATCH_LOCATIONS,
  SEVERITIES,
  type BrandReference,
  type FindingEvidence,
  type IocMatch,
} from '../model/finding';
import { HISTORY_KINDS, type HistoryEvent } from '../model/history';
import { FEED_FORMATS, FEED_STATUSES, IOC_LIST_SOURCES, IOC_TYPES } from '../model/ioc';
import type { FeedReport } from '../model/iocList';
import {
  SCAN_ERROR_CODES,
  SCAN_KINDS,
  SCAN_STATUSES,
  SCAN_TRIGGERS,
  VERDICTS,
  type RedirectHop,
} from '../model/scan';
import type {
  CookieSummary,
  HeaderCheck,
  TrackerSummary,
  VisitReport,
  VisitRestriction,
} from '../model/visitReport';
import { MAX_SCORE } from '../scoring/assessFindings';
import { parseUrl } from '../url/parseUrl';
import type {
  ExportedEntry,
  ExportedFeed,
  ExportedFinding,
  ExportedList,
  ExportedScan,
} from './backupFormat';

/** One schema for every field of `Model`, optional ones too, so that tsc reports a field added to the model. */
type Shape<Model> = { [Key in keyof Required<Model>]: z.ZodType<Model[Key]> };

/** The largest value that `Date` accepts. */
const MAX_TIME = 8.64e15;

const text = z.string();
const count = z.number().int().min(0);
/** Ids become route segments. */
const id = z.string().regex(/^[\w-]{1,64}$/);
const webLink = z.string().refine((link) => hasWebScheme(link) && parseUrl(link) !== null);
export const timeSchema = z.number().int().min(0).max(MAX_TIME);

export const feedSchema = z.object({
  id,
  url: webLink,
  format: z.enum(FEED_FORMATS),
  isFormatDetected: z.boolean(),
  lastFetchedAt: timeSchema.nullable(),
  lastStatus: z.enum(FEED_STATUSES),
  lastError: text.nullable(),
  report: z
    .object({
      duplicateCount: count,
      skippedCount: count,
      warningCount: count,
      warnedValues: z.array(text),
    } satisfies Shape<FeedReport>)
    .nullable(),
} satisfies Shape<ExportedFeed>);

export const listSchema = z.object({
  id,
  name: text.min(1),
  source: z.enum(IOC_LIST_SOURCES),
  feedId: id.nullable(),
  enabled: z.boolean(),
  updatedAt: timeSchema,
} satisfies Shape<ExportedList>);

export const entrySchema = z.object({
  id,
  listId: id,
  type: z.enum(IOC_TYPES),
  value: text,
  note: text.nullable(),
  createdAt: timeSchema,
} satisfies Shape<ExportedEntry>);

const evidenceSchema = z.object({
  url: text.optional(),
  deceptiveText: text.optional(),
  imitatedBrand: z.object({ name: text, domain: text } satisfies Shape<BrandReference>).optional(),
  destinationUrl: text.optional(),
  iocMatch: z
    .object({
      listId: id,
      listName: text,
      entryType: z.enum(IOC_TYPES),
      entryValue: text,
      note: text.nullable(),
      location: z.enum(IOC_MATCH_LOCATIONS),
    } satisfies Shape<IocMatch>)
    .optional(),
} satisfies Shape<FindingEvidence>);

const findingSchema = z.object({
  category: z.enum(FINDING_CATEGORIES),
  ruleId: text,
  severity: z.enum(SEVERITIES),
  title: text,
  detail: text,
  reason: text,
  minimumVerdict: z.enum(['suspicious', 'malicious']).nullable(),
  evidence: evidenceSchema.nullable(),
} satisfies Shape<ExportedFinding>);

const hopSchema = z.object({
  index: count,
  url: webLink,
  status: count,
  // A site can redirect to any scheme. The target is shown and never opened.
  location: text.nullable(),
} satisfies Shape<RedirectHop>);

const reportSchema = z.object({
  finalUrl: webLink.nullable(),
  pageTitle: text.nullable(),
  headers: z.array(
    z.object({
      name: text,
      status: z.enum(['present', 'missing', 'ineffective']),
      value: text.nullable(),
      explanation: text,
    } satisfies Shape<HeaderCheck>),
  ),
  cookies: z.array(
    z.object({
      name: text,
      host: text,
      isSecure: z.boolean(),
      isHttpOnly: z.boolean(),
      sameSite: text.nullable(),
    } satisfies Shape<CookieSummary>),
  ),
  trackers: z.array(
    z.object({
      company: text,
      purpose: text,
      hosts: z.array(text),
      resourceCount: count,
    } satisfies Shape<TrackerSummary>),
  ),
  contactedHosts: z.array(text),
  scriptExecution: z.enum(['executed', 'skipped', 'failed', 'noPage']),
  isBodyTruncated: z.boolean(),
  restriction: z
    .object({
      kind: z.enum(['privateNetwork', 'iocListed', 'originOnly', 'unsupportedScheme']),
      explanation: text,
    } satisfies Shape<VisitRestriction>)
    .nullable(),
} satisfies Shape<VisitReport>);

export const scanSchema = z.object({
  id,
  url: text,
  normalizedUrl: webLink,
  kind: z.enum(SCAN_KINDS),
  trigger: z.enum(SCAN_TRIGGERS),
  status: z.enum(SCAN_STATUSES),
  verdict: z.enum(VERDICTS),
  score: count.max(MAX_SCORE),
  startedAt: timeSchema,
  finishedAt: timeSchema.nullable(),
  error: text.nullable(),
  errorCode: z.enum(SCAN_ERROR_CODES).nullable(),
  sourceApp: text.nullable(),
  parentScanId: id.nullable(),
  report: reportSchema.nullable(),
  findings: z.array(findingSchema),
  hops: z.array(hopSchema),
} satisfies Shape<ExportedScan>);

export const eventSchema = z.object({
  id,
  kind: z.enum(HISTORY_KINDS),
  refId: id.nullable(),
  summary: text,
  detail: text.nullable(),
  verdict: z.enum(VERDICTS).nullable(),
  at: timeSchema,
} satisfies Shape<HistoryEvent>);
