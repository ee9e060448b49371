import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function SettingsScreen(): ReactElement {
  return <ScrollScreen title="Settings">{null}</ScrollScreen>;
}
