import { useFormik, type FormikContextType } from 'formik';
import { useState } from 'react';
import { object, string } from 'yup';

import { useServices } from '../../context/services';
import type { Credentials } from '../../types/api';
import { getErrorMessage, RequestError } from '../../utils/requestError';
import { useSessionState } from './useSessionState';

const validationSchema = object({
  identifier: string().trim().required('Enter your phone number or user name'),
  password: string().required('Enter your password'),
});

/** A problem that retyping the password does not solve. */
interface SignInNotice {
  tone: 'amber' | 'red';
  title?: string;
  message: string;
}

const REVOKED_NOTICE: SignInNotice = {
  tone: 'amber',
  title: 'You were signed out.',
  message: 'Sign in again to continue. Anything waiting to be sent is still on this phone.',
};

export function useSignInForm(): {
  form: FormikContextType<Credentials>;
  notice: SignInNotice | null;
} {
  const { sessionManager } = useServices();
  const state = useSessionState();
  const wasRevoked = state.status === 'signed_out' && state.reason === 'unauthorized';
  const [notice, setNotice] = useState(wasRevoked ? REVOKED_NOTICE : null);

  const form = useFormik<Credentials>({
    initialValues: { identifier: '', password: '' },
    validationSchema,
    validateOnBlur: false,
    onSubmit: async (values, { setFieldError }) => {
      setNotice(null);
      try {
        await sessionManager.signIn(validationSchema.cast(values));
      } catch (error) {
        const code = error instanceof RequestError ? error.code : undefined;
        const message = getErrorMessage(error);
        if (code === 'invalid_credentials') setFieldError('password', message);
        else if (code === 'account_locked')
          setNotice({ tone: 'red', title: 'Account locked', message });
        else setNotice({ tone: 'red', message });
      }
    },
  });
  return { form, notice };
}
