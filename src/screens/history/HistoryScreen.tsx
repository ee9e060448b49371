import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function HistoryScreen(): ReactElement {
  return <ScrollScreen title="History">{null}</ScrollScreen>;
}
