import { getIn, useFormik, type FormikContextType, type FormikValues } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Schema } from 'yup';

import { getErrorMessage, RequestError } from '../../../utils/requestError';
import { useSnackbar } from '../overlay/SnackbarProvider';
import type { SubmitFailure } from './useFormField';

export interface ServerFormOptions<Values, Output, Result> {
  initialValues: Values;
  validationSchema: Schema<Output>;
  /**
   * Saves `output`, the values as cast by the schema. A rejection is shown on the form. Resolving
   * to `false` leaves the form as it is, for a declined confirmation. Navigate in `onSuccess`.
   */
  onSubmit: (output: Output, values: Values) => Promise<Result | false>;
  onSuccess?: (result: Result) => void;
  successMessage?: string | ((result: Result) => string);
}

function toSubmitFailure(error: unknown, values: FormikValues): SubmitFailure {
  const fieldErrors = error instanceof RequestError ? error.fieldErrors : {};
  const entries = Object.entries(fieldErrors);
  if (entries.length === 0) return { values, fieldErrors, message: getErrorMessage(error) };
  const unboundMessages = entries
    .filter(([name]) => getIn(values, name) === undefined)
    .map(([, message]) => message);
  return { values, fieldErrors, message: unboundMessages.join('\n') || null };
}

/** A Formik form that saves through the API, and keeps its input when the server refuses it. */
export function useServerForm<Values extends FormikValues, Output, Result>({
  initialValues,
  validationSchema,
  onSubmit,
  onSuccess,
  successMessage,
}: ServerFormOptions<Values, Output, Result>): FormikContextType<Values> {
  const snackbar = useSnackbar();
  const [saved, setSaved] = useState<{ result: Result } | null>(null);

  // An effect, so that the form has rendered as unedited before onSuccess leaves the screen.
  const notifySuccess = useEffectEvent((result: Result) => onSuccess?.(result));
  useEffect(() => {
    if (saved) notifySuccess(saved.result);
  }, [saved]);

  const form = useFormik<Values>({
    initialValues,
    validationSchema,
    validateOnChange: false,
    onSubmit: async (values, { setStatus, resetForm }) => {
      setStatus(undefined);
      try {
        const result = await onSubmit(validationSchema.cast(values), values);
        if (result === false) return;
        if (successMessage)
          snackbar.showSuccess(
            typeof successMessage === 'string' ? successMessage : successMessage(result),
          );
        resetForm({ values });
        setSaved({ result });
      } catch (error) {
        setStatus(toSubmitFailure(error, values));
      }
    },
  });

  // Formik's validateOnChange sees stale values when one handler sets two fields.
  const { values, validateForm } = form;
  const hasInput = form.dirty || form.submitCount > 0;
  useEffect(() => {
    if (hasInput) void validateForm(values);
  }, [hasInput, values, validateForm]);

  return form;
}
