import { FormikProvider } from 'formik';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useSignInForm } from '../../hooks/session/useSignInForm';
import { spacing } from '../../theme';
import { AppText, Button, Notice, PasswordField, TextField } from '../ui';

export function SignInForm(): ReactElement {
  const { form, notice } = useSignInForm();
  const passwordRef = useRef<TextInput>(null);

  function submitCredentials(): void {
    if (!form.isSubmitting) void form.submitForm();
  }

  return (
    <FormikProvider value={form}>
      <View style={styles.form}>
        <AppText role="heading" variant="figure" weight="bold">
          Sign in
        </AppText>
        {notice && <Notice {...notice} />}
        <TextField
          name="identifier"
          label="Phone number or user name"
          icon="person-outline"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          maxLength={120}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <PasswordField
          ref={passwordRef}
          name="password"
          label="Password"
          enterKeyHint="go"
          onSubmitEditing={submitCredentials}
        />
        {/* Enabled offline too: without a session, an attempt is the only check of the connection. */}
        <Button label="Sign in" isLoading={form.isSubmitting} onPress={submitCredentials} />
        <AppText variant="caption" color="muted" align="center">
          Forgot your password? Ask your manager to reset it.
        </AppText>
      </View>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
