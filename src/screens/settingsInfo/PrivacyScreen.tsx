import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useServices } from '../../hooks/useServices';
import type { Topic } from './TopicRow';
import { TopicSection } from './TopicSection';

type PrivacyTopic = Topic & { needsShield?: boolean };

const STORED_TOPICS: PrivacyTopic[] = [
  {
    icon: 'time',
    title: 'Links you check',
    text: 'Each link and its result, with the page’s title, for as long as you keep history. The page itself and cookie values are never saved.',
  },
  {
    icon: 'list',
    title: 'Your IOC lists',
    text: 'The known-bad links you add and the addresses of your feeds, until you delete them.',
  },
  {
    icon: 'shield',
    title: 'Risky links the shield finds',
    text: 'The link and the app it came from. Safe links are only counted, and a short link is kept just until it’s checked. Your messages, and who sent them, are never saved.',
    needsShield: true,
  },
  {
    icon: 'settings',
    title: 'Your settings',
    text: 'Everything you choose in Pretap, until you change it.',
  },
];

const CONTACT_TOPICS: PrivacyTopic[] = [
  {
    icon: 'flash',
    tone: 'safe',
    title: 'Static scan: nobody',
    text: 'It only reads the address, and works in airplane mode.',
  },
  {
    icon: 'globe',
    title: 'Full scan: the link’s site',
    text: 'Also any site it redirects to. They see your IP address and that the link was opened. Other sites’ trackers and ads are blocked.',
  },
  {
    icon: 'shield',
    title: 'Shield: a risky link’s site',
    text: 'After a warning, the shield visits the link, and any site it redirects to, without running the page. You can limit this to Wi-Fi.',
    needsShield: true,
  },
  {
    icon: 'link',
    title: 'Short links: the shortener',
    text: 'Only if you turn on “Check short links”. The shield then asks a service like bit.ly where a link leads.',
    needsShield: true,
  },
  {
    icon: 'logo-rss',
    title: 'Feeds: the address you added',
    text: 'Only when you add, change or refresh a feed. Never on a schedule.',
  },
];

const CONTROL_TOPICS: PrivacyTopic[] = [
  {
    icon: 'share',
    title: 'Take it with you',
    text: 'Export saves your history and lists as a file, and you choose where it goes. Pretap deletes its own copy the next time it starts.',
  },
  {
    icon: 'trash',
    title: 'Erase it',
    text: 'Delete all data, in Settings, wipes everything. Files you exported stay where you put them.',
  },
];

export function PrivacyScreen(): ReactElement {
  const hasShield = useServices().context.notificationSource.isSupported;
  const isApplicable = ({ needsShield }: PrivacyTopic): boolean => hasShield || !needsShield;
  return (
    <ScrollScreen title="Privacy" hasBackButton hasOverlap>
      <Card isRaised>
        <EmptyState
          isCompact
          icon="lock-closed"
          tone="safe"
          title="It stays on your phone"
          message="Pretap has no account, server, ads or tracking. We never see your links or your messages."
        />
      </Card>
      <TopicSection title="What is stored" topics={STORED_TOPICS.filter(isApplicable)} />
      <TopicSection title="Who is contacted, and when" topics={CONTACT_TOPICS.filter(isApplicable)} />
      <TopicSection title="You’re in control" topics={CONTROL_TOPICS} />
    </ScrollScreen>
  );
}
