import { setStringAsync } from 'expo-clipboard';

import { useSnackbar } from '../components/ui';

/** Returns a function that copies `text`, and confirms it by `label`. */
export function useCopyText(): (label: string, text: string) => Promise<void> {
  const snackbar = useSnackbar();
  return async (label, text) => {
    if (await setStringAsync(text)) snackbar.showSuccess(`${label} copied`);
    else snackbar.showError('Couldn’t copy. Select the text instead.');
  };
}
