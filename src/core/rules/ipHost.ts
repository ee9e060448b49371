import { isPrivateAddress } from '../url/hosts';
import type { StaticRule } from './StaticRule';

export const ipHostRule: StaticRule = {
  id: 'ip-host',
  category: 'structure',
  severity: 'medium',
  evaluateUrl({ url }) {
    if (!url.isIp) return undefined;
    return {
      title: 'Numbers instead of a name',
      detail: isPrivateAddress(url.hostname)
        ? `${url.hostname} is an address on a local network, such as your router’s. Open it only if you know the device.`
        : `This link goes to ${url.hostname}, an IP address. Real companies use a site name.`,
      reason: 'This link goes to a number instead of a site name.',
      minimumVerdict: 'suspicious',
    };
  },
};
