import type { Finding } from '../../core/model/finding';
import type { TrustedHost } from '../../core/model/shield';
import { findTrustObstacle, TRUST_OBSTACLE_TEXTS } from '../../core/shield/trust';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { deleteTrustedHost, insertTrustedHost, listTrustedHosts } from '../../database/shieldRepository';
import type { ServiceContext } from '../ServiceContext';
import { UserFacingError } from '../UserFacingError';

export class TrustedHostService {
  constructor(private readonly context: ServiceContext) {}

  listHosts(): Promise<TrustedHost[]> {
    return this.context.database.read(listTrustedHosts);
  }

  /** Trusts exactly the link's host, not its subdomains. `findings` are those of the link's scans. */
  async trustHost(url: ParsedUrl, findings: Finding[]): Promise<void> {
    const obstacle = findTrustObstacle(url, findings);
    if (obstacle) throw new UserFacingError(TRUST_OBSTACLE_TEXTS[obstacle]);
    await this.restoreHost({ host: url.hostname, createdAt: this.context.clock.now() });
  }

  removeHost(host: string): Promise<void> {
    return this.context.database.write((session) => deleteTrustedHost(session, host));
  }

  /** Undoes `removeHost`. */
  restoreHost(trustedHost: TrustedHost): Promise<void> {
    return this.context.database.write((session) => insertTrustedHost(session, trustedHost));
  }
}
