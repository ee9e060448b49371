import type { ReactElement } from 'react';
import type { ScanWithChildren } from '../../../services/scan/ScanService';

export function ShieldSection(_props: { result: ScanWithChildren }): ReactElement | null {
  return null;
}
