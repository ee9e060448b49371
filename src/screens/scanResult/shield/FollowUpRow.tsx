import type { ReactElement } from 'react';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { ScanDetails } from '../../../core/model/scan';
import type { FollowUpState } from '../../../core/shield/followUpState';
import { useFollowUpState } from '../../../hooks/shield/useFollowUpState';
import type { Tone } from '../../../theme';

interface FollowUpText {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
}

function describeFollowUp(state: FollowUpState): FollowUpText {
  switch (state.status) {
    case 'waiting':
      return {
        icon: state.requirement === 'wifi' ? 'wifi' : 'cloud-offline',
        tone: 'neutral',
        title: `Waiting for ${state.requirement === 'wifi' ? 'Wi-Fi' : 'a connection'}`,
        subtitle: 'Pretap will then take a closer look by itself.',
      };
    case 'queued':
      return { icon: 'time', title: 'Follow-up starts soon', subtitle: 'Pretap will take a closer look.' };
    case 'running':
      return { icon: 'search', title: 'Follow-up is running', subtitle: 'Pretap is taking a closer look.' };
    case 'retrying':
      return {
        icon: 'refresh',
        tone: 'neutral',
        title: 'Follow-up will try again',
        subtitle: 'The last try didn’t get through.',
      };
    case 'done':
      return {
        icon: 'checkmark-done',
        title: 'Follow-up is done',
        subtitle: state.explanation ?? 'Pretap visited the site. The warning stands.',
      };
    case 'notVisited':
      return { icon: 'hand-left', tone: 'neutral', title: 'Not visited', subtitle: state.explanation };
    case 'failed':
      return {
        icon: 'alert-circle',
        tone: 'neutral',
        title: 'Follow-up didn’t finish',
        subtitle: `${state.explanation} The warning still stands.`,
      };
  }
}

export function FollowUpRow({ followUp }: { followUp: ScanDetails }): ReactElement {
  const state = useFollowUpState(followUp);
  return <ListRow {...(state ? describeFollowUp(state) : { icon: 'time', title: 'Follow-up' })} />;
}
