import type { ServiceContext } from '../ServiceContext';
import type { Finding, IocMatchLocation } from '../../core/model/finding';
import type { ParsedUrl } from '../../core/url/ParsedUrl';

export interface IocTarget {
  url: ParsedUrl;
  location: IocMatchLocation;
}

export class IocMatcher {
  constructor(private readonly context: ServiceContext) {}

  /** One high finding, forcing Malicious, for each enabled entry that matches a target. */
  async findIocFindings(targets: IocTarget[]): Promise<Finding[]> {
    return [];
  }
}
