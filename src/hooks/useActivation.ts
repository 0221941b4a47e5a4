import { OFFLINE_REASON, useConfirm, useSnackbar, type SheetAction } from '../components/ui';
import { getErrorMessage } from '../utils/requestError';
import { useIsOnline } from './useIsOnline';

interface ActivationOptions {
  name: string;
  isActive: boolean;
  hasOpenTrip: boolean;
  /** What deactivation does, shown when asking for confirmation. */
  consequence: string;
  update: (changes: { active: boolean }) => Promise<unknown>;
}

/** Returns the action that deactivates an active truck or person, or reactivates an inactive one. */
export function useActivation({
  name,
  isActive,
  hasOpenTrip,
  consequence,
  update,
}: ActivationOptions): SheetAction {
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const isOnline = useIsOnline();
  const label = isActive ? 'Deactivate' : 'Reactivate';

  async function toggleActive(): Promise<void> {
    const confirmation = {
      title: `Deactivate ${name}?`,
      message: consequence,
      confirmLabel: label,
      isDestructive: true,
    };
    if (isActive && !(await confirm(confirmation))) return;
    try {
      await update({ active: !isActive });
      snackbar.showSuccess(`${name} ${isActive ? 'deactivated' : 'reactivated'}`);
    } catch (error) {
      snackbar.showError(getErrorMessage(error));
    }
  }

  const tripReason = hasOpenTrip ? 'Finish or cancel the open trip first.' : null;
  return {
    label,
    icon: isActive ? 'pause-circle-outline' : 'play-circle-outline',
    isDestructive: isActive,
    disabledReason: isOnline ? tripReason : OFFLINE_REASON,
    onPress: () => void toggleActive(),
  };
}
