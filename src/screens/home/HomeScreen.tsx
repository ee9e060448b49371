import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function HomeScreen(): ReactElement {
  return <ScrollScreen title="Pretap">{null}</ScrollScreen>;
}
