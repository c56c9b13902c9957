import { useNavigation } from '@react-navigation/native';
import { showToast } from '@/store/toast';

/** Returns a function that reports a saved change and closes its screen, unless the user has left it. */
export function useCloseWithToast(): (message: string) => void {
  const navigation = useNavigation();
  return (message) => {
    showToast({ message });
    if (navigation.isFocused()) navigation.goBack();
  };
}
