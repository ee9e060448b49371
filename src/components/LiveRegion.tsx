import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A view whose changes screen readers announce. */
export function LiveRegion(props: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  // React Native creates no native view for a layout-only View, and `aria-live` does not prevent that.
  return <View aria-live="polite" collapsable={false} {...props} />;
}
