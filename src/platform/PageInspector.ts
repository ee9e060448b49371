import type { ComponentType } from 'react';
import type { PageObservations } from '../core/page/PageObservations';

export interface PageInspectionRequest {
  /** The URL that `html` was fetched from. The sandbox never navigates to it. */
  url: string;
  html: string;
  timeoutMs: number;
  signal: AbortSignal;
}

export interface PageInspection {
  status: 'completed' | 'timeout' | 'crashed' | 'cancelled' | 'unavailable';
  /** What the collector reported before the inspection ended. Validated and bounded, but page-controlled. */
  observations: PageObservations;
}

/** Runs a fetched page's scripts in a hidden sandbox, one page at a time. */
export interface PageInspector {
  /** Renders the hidden sandbox. While it is not mounted, inspections end as `unavailable`. */
  Host: ComponentType;
  /** Never rejects, and resolves within `timeoutMs`. */
  inspectPage(request: PageInspectionRequest): Promise<PageInspection>;
}
