import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function ShieldScreen(): ReactElement {
  return <ScrollScreen title="Shield">{null}</ScrollScreen>;
}
