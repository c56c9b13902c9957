import { useNavigation } from '@react-navigation/native';
import { showToast } from '@/store/toast';

/**
 * Returns the function that closes a screen after a save, with an optional toast. If the user has
 * already left, `goBack` would close whichever screen is on top, so only the toast is shown.
 */
export function useCloseScreen(): (toastMessage?: string) => void {
  const navigation = useNavigation();
  return (toastMessage) => {
    if (toastMessage !== undefined) showToast({ message: toastMessage });
    if (navigation.isFocused()) navigation.goBack();
  };
}
