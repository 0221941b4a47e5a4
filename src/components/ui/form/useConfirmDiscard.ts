import { useConfirm } from '../overlay/ConfirmProvider';

/** Returns a function that calls `onDiscard` if the user agrees to lose their edits. */
export function useConfirmDiscard(): (onDiscard: () => void) => Promise<void> {
  const confirm = useConfirm();
  return async (onDiscard) => {
    const isConfirmed = await confirm({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  };
}
