import type { BrandReference, Finding } from '../model/finding';

/** What the user gave a site after opening it. */
export type Exposure = 'viewed' | 'password' | 'payment' | 'identity' | 'install';

export interface RecoveryPlan {
  exposure: Exposure;
  title: string;
  /** Most urgent first. */
  steps: string[];
}

export function findImitatedBrand(findings: Finding[]): BrandReference | undefined {
  return findings.find(({ evidence }) => evidence?.imitatedBrand)?.evidence?.imitatedBrand;
}

export function getImmediateAdvice(findings: Finding[]): string {
  const brand = findImitatedBrand(findings);
  return brand
    ? `Don’t tap it or reply. To check with ${brand.name}, use its app or type ${brand.domain} yourself.`
    : 'Don’t tap it or reply. If you know the sender, ask them another way. If not, block them.';
}

export function listRecoveryPlans(findings: Finding[]): RecoveryPlan[] {
  const brand = findImitatedBrand(findings);
  return [
    {
      exposure: 'viewed',
      title: 'I only looked at it',
      steps: [
        'Close the page. You’re very likely fine.',
        'Delete anything it downloaded, without opening it.',
        'If you let it send notifications, turn that off in your browser’s site settings.',
      ],
    },
    {
      exposure: 'password',
      title: 'I typed a password or code',
      steps: [
        `Change that password now, in the real app or at ${brand?.domain ?? 'an address you type yourself'}.`,
        'In that account’s security settings, sign out everywhere and turn on two-step verification.',
        'Change it anywhere else you use the same password.',
      ],
    },
    {
      exposure: 'payment',
      title: 'I paid, or gave card details',
      steps: [
        'Call your bank now, on the number on your card. Ask them to block it and stop the payment.',
        'Check your statements for payments you don’t know.',
        'Hang up on anyone who calls offering to get your money back. That’s a second scam.',
      ],
    },
    {
      exposure: 'identity',
      title: 'I gave personal details',
      steps: [
        'Expect calls and messages that use those details to sound genuine.',
        'If you sent an ID or its number, tell the office that issued it, and your bank.',
        'Keep the message, and report it to the police or your country’s fraud service.',
      ],
    },
    {
      exposure: 'install',
      title: 'I installed something',
      steps: [
        'Turn on airplane mode, and don’t sign in to anything on this phone.',
        'Uninstall it in Settings, under Apps. If you can’t, restart in safe mode and try again.',
        'From another device, change your email and bank passwords, and tell your bank.',
      ],
    },
  ];
}
