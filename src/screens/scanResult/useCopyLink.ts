import { useMutation } from '@tanstack/react-query';
import { useSystemActions } from '../../hooks/useSystemActions';
import { showToast } from '../../store/toastStore';

export function useCopyLink(): (href: string, confirmation: string) => void {
  const systemActions = useSystemActions();
  const { mutate: writeClipboard } = useMutation({
    mutationFn: (href: string) => systemActions.writeClipboard(href),
  });
  return (href, confirmation) =>
    writeClipboard(href, { onSuccess: () => showToast({ message: confirmation }) });
}
