import { Share } from 'react-native';
import { registerModal } from './openModals';
import { showErrorToast } from './toastStore';

/** Opens the system's share sheet. */
export function shareText(message: string): void {
  const unregisterModal = registerModal();
  Share.share({ message }).catch(showErrorToast).finally(unregisterModal);
}
