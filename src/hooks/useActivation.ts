import { OFFLINE_REASON, type SheetAction } from '../components/ui';
import { useConfirmedAction } from './useConfirmedAction';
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
  const runAction = useConfirmedAction();
  const isOnline = useIsOnline();
  const label = isActive ? 'Deactivate' : 'Reactivate';

  const toggleActive = (): Promise<void> =>
    runAction({
      confirmation: isActive
        ? {
            title: `Deactivate ${name}?`,
            message: consequence,
            confirmLabel: label,
            isDestructive: true,
          }
        : undefined,
      sendRequest: () => update({ active: !isActive }),
      successMessage: `${name} ${isActive ? 'deactivated' : 'reactivated'}`,
    });

  const tripReason = hasOpenTrip ? 'Finish or cancel the open trip first.' : null;
  return {
    label,
    icon: isActive ? 'pause-circle-outline' : 'play-circle-outline',
    isDestructive: isActive,
    disabledReason: isOnline ? tripReason : OFFLINE_REASON,
    onPress: () => void toggleActive(),
  };
}
