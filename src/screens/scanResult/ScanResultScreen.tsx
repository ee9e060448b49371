import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function ScanResultScreen(): ReactElement {
  return <ScrollScreen title="Scan result">{null}</ScrollScreen>;
}
