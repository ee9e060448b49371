import type { ComponentType } from 'react';
import { CheckLinkIllustration } from './illustrations/CheckLinkIllustration';
import { PrivacyIllustration } from './illustrations/PrivacyIllustration';
import { ShieldIllustration } from './illustrations/ShieldIllustration';

export interface SlideContent {
  Illustration: ComponentType;
  title: string;
  text: string;
}

export function listSlides(hasShield: boolean): SlideContent[] {
  return [
    {
      Illustration: CheckLinkIllustration,
      title: 'Check it before you tap it',
      text: 'Paste a link, or share it from any app. Pretap tells you if it looks like a scam, and why.',
    },
    {
      Illustration: ShieldIllustration,
      title: hasShield ? 'Get warned in time' : 'The shield is Android only',
      text: hasShield
        ? 'The shield checks the links in your notifications as they arrive, and warns you about risky ones.'
        : 'This phone doesn’t let apps check your notifications. Share a link to Pretap instead.',
    },
    {
      Illustration: PrivacyIllustration,
      title: 'It stays on your phone',
      text: 'No account, no cloud, no tracking. Links are checked right here, and your messages are never saved.',
    },
  ];
}
