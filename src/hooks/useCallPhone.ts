import { Linking } from 'react-native';

import { useSnackbar } from '../components/ui';

/** Returns a function that opens the dialler on a phone number. */
export function useCallPhone(): (phone: string) => void {
  const snackbar = useSnackbar();
  return (phone) => {
    const dialString = phone.normalize('NFKC').replace(/[^\d+]/g, '');
    Linking.openURL(`tel:${dialString}`).catch(() =>
      snackbar.showError(`This device can’t make calls. The number is ${phone}.`),
    );
  };
}
