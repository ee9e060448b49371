import type { ReactElement } from 'react';

export function PreviewPage(): ReactElement {
  return <iframe title="Pretap" src="/" width={390} height={844} />;
}
