import { useSnackbar } from '../../components/ui';
import { useSession } from '../../context/session';
import type { LocationState } from '../../types/location';
import { useStore } from '../useStore';

interface LocationControls {
  /** Shows the system's permission prompt if it is needed. */
  enableSharing: () => void;
  disableSharing: () => void;
}

export function useLocationState(): LocationState {
  return useStore(useSession().location.state);
}

export function useLocationControls(): LocationControls {
  const { location } = useSession();
  const snackbar = useSnackbar();
  return {
    enableSharing: () =>
      void location
        .enableSharing()
        .catch(() => snackbar.showError('Couldn’t start sharing your location. Try again.')),
    disableSharing: () => void location.disableSharing(),
  };
}
