import type { Indicator } from '../../model/ioc';

/** `reason` says why the text is no indicator, in the user's words. */
export type IndicatorResult = { indicator: Indicator } | { reason: string };
