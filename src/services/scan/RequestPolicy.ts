import type { VisitRestriction } from '../../core/model/visitReport';
import { isSingleUseUrl } from '../../core/response/isSingleUseUrl';
import { isPrivateAddress, isPrivateHost } from '../../core/url/hosts';
import type { ParsedUrl } from '../../core/url/ParsedUrl';
import { parseUrl } from '../../core/url/parseUrl';
import type { HostResolver } from '../../platform/HostResolver';
import { rejectOnAbort } from '../http/Deadline';
import { RequestError } from '../http/requestErrors';

/** `followUp` is the shield's automatic visit, which the user did not ask for and which counts as a click. */
export type VisitMode = 'userStarted' | 'followUp';

export interface RequestDecision {
  /** What to request in place of the target. Null if nothing may be requested. */
  url: ParsedUrl | null;
  restriction: VisitRestriction | null;
}

const IOC_RESTRICTION: VisitRestriction = {
  kind: 'iocListed',
  explanation: 'Pretap didn’t contact an address that is on one of your IOC lists.',
};
const PRIVATE_NETWORK_RESTRICTION: VisitRestriction = {
  kind: 'privateNetwork',
  explanation: 'Pretap didn’t contact an address that is on your phone or your private network.',
};
const ORIGIN_ONLY_RESTRICTION: VisitRestriction = {
  kind: 'originOnly',
  explanation:
    'The link looks personal or single-use, and opening it could confirm something or use it up. Pretap visited only the site’s home page.',
};

/** What DNS-based ad blockers answer for a blocked name. */
const SINKHOLE_ADDRESSES = ['0.0.0.0', '::'];

/** Decides, hop by hop, what one visit may request. */
export class RequestPolicy {
  private isFirstRequest = true;
  /** True while a chain that the user started inside a private network has not left it. */
  private allowsPrivateNetwork: boolean;

  constructor(
    private readonly mode: VisitMode,
    private readonly resolveHost: HostResolver,
    private readonly signal: AbortSignal,
  ) {
    this.allowsPrivateNetwork = mode === 'userStarted';
  }

  /** Rejects with a `RequestError` if the host has to be checked and cannot be resolved. */
  async decideRequest(target: ParsedUrl, isIocListed: boolean): Promise<RequestDecision> {
    const isFollowUp = this.mode === 'followUp';
    if (isFollowUp && isIocListed) return { url: null, restriction: IOC_RESTRICTION };

    const isUsersOwnLink = this.isFirstRequest && !isFollowUp;
    this.isFirstRequest = false;
    // The user's own link is requested wherever it points, so there the request reports a DNS failure.
    const isPrivate = await this.isPrivateTarget(target).catch((error: unknown) => {
      if (isUsersOwnLink) return false;
      throw error;
    });
    if (isPrivate && !this.allowsPrivateNetwork)
      return { url: null, restriction: PRIVATE_NETWORK_RESTRICTION };
    this.allowsPrivateNetwork &&= isPrivate;

    if (isFollowUp && isSingleUseUrl(target)) {
      return { url: parseUrl('/', target.href), restriction: ORIGIN_ONLY_RESTRICTION };
    }
    return { url: target, restriction: null };
  }

  private async isPrivateTarget(url: ParsedUrl): Promise<boolean> {
    if (isPrivateHost(url)) return true;
    if (url.isIp) return false;
    // The list is empty where the platform has no resolver, which leaves the check by name.
    const addresses = await rejectOnAbort(this.resolveHost(url.hostname), this.signal).catch(() => null);
    if (!addresses || addresses.some((address) => SINKHOLE_ADDRESSES.includes(address))) {
      throw new RequestError(`Unable to resolve host "${url.hostname}"`);
    }
    return addresses.some(isPrivateAddress);
  }
}
