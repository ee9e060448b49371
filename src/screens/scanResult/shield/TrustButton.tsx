import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import type { Finding } from '../../../core/model/finding';
import { findImitatedBrand } from '../../../core/shield/advice';
import type { ParsedUrl } from '../../../core/url/ParsedUrl';
import { useRemoveTrustedHost, useTrustedHosts, useTrustHost } from '../../../hooks/shield/useTrustedHosts';
import { showToast } from '../../../store/toastStore';

interface TrustButtonProps {
  url: ParsedUrl;
  findings: Finding[];
}

export function TrustButton({ url, findings }: TrustButtonProps): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const trustHost = useTrustHost();
  const removeHost = useRemoveTrustedHost();
  const trustedHost = useTrustedHosts().data?.find(({ host }) => host === url.hostname);
  const brand = findImitatedBrand(findings);

  function confirmTrust(): void {
    setIsDialogVisible(false);
    trustHost.mutate(
      { url, findings },
      { onSuccess: () => showToast({ message: 'The shield won’t warn about this site again.' }) },
    );
  }

  return (
    <>
      <Button
        label={trustedHost ? 'Stop trusting' : 'Trust this site'}
        variant="neutral"
        onPress={() => (trustedHost ? removeHost.mutate(trustedHost) : setIsDialogVisible(true))}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        icon="notifications-off"
        tone={brand ? 'malicious' : 'suspicious'}
        title="Trust this site?"
        message={`The shield will stop warning about ${url.hostname}. Never do this because a message tells you to.`}
        confirmLabel="Trust it"
        onConfirm={confirmTrust}
        onCancel={() => setIsDialogVisible(false)}
      >
        {brand && (
          <Notice
            tone="malicious"
            icon="warning"
            message={`This isn’t ${brand.name}. The real one is ${brand.domain}.`}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
