import type { ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { splitUrlForDisplay } from '../core/url/displayUrl';
import type { ParsedUrl } from '../core/url/ParsedUrl';
import { AppText } from './AppText';

/** A link's host. A long one loses its subdomain from the left. The real domain is never cut: it wraps. */
export function HostText({ url }: { url: ParsedUrl }): ReactElement {
  const { subdomain, domain } = splitUrlForDisplay(url);
  return (
    <View style={styles.row}>
      {subdomain !== '' && (
        <AppText color="secondaryText" numberOfLines={1} ellipsizeMode="head" style={styles.subdomain}>
          {subdomain}
        </AppText>
      )}
      <AppText variant="bodyStrong" style={styles.domain}>
        {domain}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A host reads left to right in a right-to-left locale too.
  row: { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row' },
  subdomain: { flexShrink: 1 },
  domain: { flexShrink: 0, maxWidth: '100%' },
});
