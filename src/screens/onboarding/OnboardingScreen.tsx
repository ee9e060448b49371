import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/ScrollScreen';

export function OnboardingScreen(): ReactElement {
  return <ScrollScreen title="Welcome">{null}</ScrollScreen>;
}
