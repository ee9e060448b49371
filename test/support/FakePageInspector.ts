import type { PageInspection, PageInspectionRequest, PageInspector } from '../../src/platform/PageInspector';

/** Runs no scripts. The real sandbox is tested in Chromium, in test/browser. */
export class FakePageInspector implements PageInspector {
  readonly Host = (): null => null;
  readonly requests: PageInspectionRequest[] = [];
  inspection: PageInspection = {
    status: 'completed',
    observations: { title: '', identityTexts: [], resources: [], forms: [], scriptRedirectUrls: [] },
  };

  async inspectPage(request: PageInspectionRequest): Promise<PageInspection> {
    this.requests.push(request);
    return this.inspection;
  }
}
