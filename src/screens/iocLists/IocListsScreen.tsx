import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function IocListsScreen(): ReactElement {
  return <ScrollScreen title="IOC lists">{null}</ScrollScreen>;
}
