import type { ReactElement } from 'react';

export function ShieldChip(): ReactElement | null {
  return null;
}
