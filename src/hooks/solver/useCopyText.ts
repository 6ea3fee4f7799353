import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';

export function useCopyText() {
  const { clipboard } = useServices();
  const { showToast } = useToast();

  return async (text: string, confirmation = `Copied ${text}`) => {
    try {
      await clipboard.copyText(text);
      showToast({ message: confirmation, tone: 'success' });
    } catch {
      showToast({ message: "Couldn't copy", tone: 'error' });
    }
  };
}
