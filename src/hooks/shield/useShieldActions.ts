import { useMutation, useQueryClient } from '@tanstack/react-query';
import { showToast } from '../../store/toastStore';
import { useServices } from '../useServices';
import { SHIELD_OVERVIEW_KEY } from './useShieldOverview';

export interface ShieldActions {
  setEnabled(enabled: boolean): void;
  setFollowUpWifiOnly(followUpWifiOnly: boolean): void;
  setExpandShortLinks(expandShortLinks: boolean): void;
  setAppIgnored(packageName: string, isIgnored: boolean): void;
  requestAccess(): void;
  requestAlertPermission(): void;
  openAccessSettings(): void;
  openAppSettings(): void;
  sendTestWarning(): void;
  dismissIncidents(): void;
}

/** A failed action shows a toast. */
export function useShieldActions(): ShieldActions {
  const { shield, context } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    // A permission prompt changes the overview without a database write.
    onSettled: () => queryClient.invalidateQueries({ queryKey: SHIELD_OVERVIEW_KEY }),
  });
  return {
    setEnabled: (enabled) => mutate(() => shield.setEnabled(enabled)),
    setFollowUpWifiOnly: (followUpWifiOnly) => mutate(() => shield.setFollowUpWifiOnly(followUpWifiOnly)),
    setExpandShortLinks: (expandShortLinks) => mutate(() => shield.setExpandShortLinks(expandShortLinks)),
    setAppIgnored: (packageName, isIgnored) => mutate(() => shield.setAppIgnored(packageName, isIgnored)),
    requestAccess: () => mutate(() => shield.requestAccess()),
    requestAlertPermission: () => mutate(() => shield.requestAlertPermission()),
    openAccessSettings: () => mutate(() => context.notificationSource.openAccessSettings()),
    openAppSettings: () => mutate(() => context.systemActions.openAppSettings()),
    dismissIncidents: () => mutate(() => shield.dismissIncidents()),
    sendTestWarning: () =>
      mutate(async () => {
        await shield.sendTestWarning();
        showToast({ message: 'Test warning sent. Look in your notifications.' });
      }),
  };
}
