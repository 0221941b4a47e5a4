import { useConfirm, useSnackbar, type ConfirmOptions } from '../components/ui';
import { getErrorMessage } from '../utils/requestError';

interface ConfirmedAction {
  /** Without it, the request is sent at once. */
  confirmation: ConfirmOptions | undefined;
  sendRequest: () => Promise<unknown>;
  successMessage?: string;
}

/** Returns a function that asks for confirmation, sends a request, and shows its result or error. */
export function useConfirmedAction(): (action: ConfirmedAction) => Promise<void> {
  const confirm = useConfirm();
  const snackbar = useSnackbar();

  return async ({ confirmation, sendRequest, successMessage }) => {
    if (confirmation && !(await confirm(confirmation))) return;
    try {
      await sendRequest();
      if (successMessage) snackbar.showSuccess(successMessage);
    } catch (error) {
      snackbar.showError(getErrorMessage(error));
    }
  };
}
