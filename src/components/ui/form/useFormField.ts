import { getIn, useFormikContext } from 'formik';

/** Formik's `status` after the server refused `values`. */
export interface SubmitFailure {
  values: unknown;
  fieldErrors: Record<string, string>;
  /** What no field shows. */
  message: string | null;
}

interface FormField<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
}

/** Binds an input to the field `name`. A server error stays until that field's value changes. */
export function useFormField<Value>(
  name: string,
  onChange?: (value: Value) => void,
): FormField<Value> {
  const form = useFormikContext();
  const { value, error, touched } = form.getFieldMeta<Value>(name);
  const failure = form.status as SubmitFailure | undefined;
  const serverError =
    failure && getIn(failure.values, name) === value ? failure.fieldErrors[name] : undefined;
  const isErrorVisible = (touched || form.submitCount > 0) && typeof error === 'string';
  return {
    value,
    error: isErrorVisible ? error : serverError,
    onChange: (nextValue) => {
      void form.setFieldValue(name, nextValue);
      onChange?.(nextValue);
    },
    // Leaving an untyped field reports nothing: its error would move the control being pressed.
    onBlur: () => void (value !== '' && form.setFieldTouched(name)),
  };
}

/** The props of a bound field, given those of its unbound input. */
export type FieldProps<InputProps, Value> = Omit<
  InputProps,
  'value' | 'error' | 'onChange' | 'onBlur'
> & {
  name: string;
  /** Called after the form's value is set. */
  onChange?: (value: Value) => void;
};
