import type { ReactElement } from 'react';
import type { ParsedUrl } from '../../../core/url/ParsedUrl';

export function AddToIocListSheet(_props: {
  url: ParsedUrl;
  isVisible: boolean;
  onClose(): void;
}): ReactElement | null {
  return null;
}
