import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, type ReactElement } from 'react';
import { object, string } from 'yup';

import { Button, FormScaffold, FormSection, OFFLINE_REASON, TextField } from '../../components/ui';
import { useDeleteSavedReply, useSaveSavedReply } from '../../hooks/desk/useSavedReplies';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SavedReply } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

const validationSchema = object({
  shortcut: string().trim().required('Enter a shortcut'),
  text: string().trim().required('Write the reply'),
});

function DeleteButton({ reply }: { reply: SavedReply }): ReactElement {
  const navigation = useNavigation();
  const { dirty, resetForm } = useFormikContext();
  const { mutateAsync: deleteReply, isPending, isSuccess } = useDeleteSavedReply();
  const runAction = useConfirmedAction();
  const isOnline = useIsOnline();

  // Leaves once the form has rendered as unedited, so that it does not ask about discarding.
  useEffect(() => {
    if (isSuccess && !dirty) navigation.goBack();
  }, [isSuccess, dirty, navigation]);

  const confirmDeletion = (): Promise<void> =>
    runAction({
      confirmation: {
        title: `Delete /${reply.shortcut}?`,
        message: 'It is removed for the whole desk. Messages that were sent with it stay.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      sendRequest: () => deleteReply(reply.id, { onSuccess: () => resetForm() }),
      successMessage: `/${reply.shortcut} deleted`,
    });

  return (
    <Button
      label="Delete saved reply"
      icon="trash-outline"
      variant="secondary"
      tone="red"
      isLoading={isPending}
      disabledReason={isOnline ? null : OFFLINE_REASON}
      onPress={() => void confirmDeletion()}
    />
  );
}

export function SavedReplyEditScreen({ route }: ScreenProps<'SavedReplyEdit'>): ReactElement {
  const reply = route.params?.reply;
  const saveReply = useSaveSavedReply(reply);
  return (
    <FormScaffold
      title={reply ? 'Edit saved reply' : 'New saved reply'}
      submitLabel="Save reply"
      successMessage={({ shortcut }: SavedReply) => `/${shortcut} saved`}
      initialValues={{ shortcut: reply?.shortcut ?? '', text: reply?.text ?? '' }}
      validationSchema={validationSchema}
      onSubmit={(fields) => saveReply(fields)}
    >
      <FormSection>
        <TextField
          name="shortcut"
          label="Shortcut"
          placeholder="tracker-restart"
          hint="Typed after / in a conversation."
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField name="text" label="Reply" multiline />
      </FormSection>
      {reply && <DeleteButton reply={reply} />}
    </FormScaffold>
  );
}
