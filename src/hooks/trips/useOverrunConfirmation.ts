import { useConfirm } from '../../components/ui';
import type { Trip } from '../../types/api';
import { RequestError } from '../../utils/requestError';

type SaveLoad = (confirmOverrun: boolean) => Promise<Trip>;

/** Returns a function that saves a load, asks when it overruns the order, and yields false if declined. */
export function useOverrunConfirmation(): (saveLoad: SaveLoad) => Promise<Trip | false> {
  const confirm = useConfirm();
  return async (saveLoad) => {
    try {
      return await saveLoad(false);
    } catch (error) {
      const isOverrun =
        error instanceof RequestError && error.code === 'overrun_confirmation_required';
      if (!isOverrun) throw error;
      const isConfirmed = await confirm({
        title: 'Send more than ordered?',
        message: error.message,
        confirmLabel: 'Send anyway',
      });
      return isConfirmed && saveLoad(true);
    }
  };
}
