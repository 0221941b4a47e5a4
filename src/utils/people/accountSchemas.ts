import { object, string } from 'yup';

import { optionalTextSchema } from '../textInput';

export const PASSWORD_HINT = 'At least 8 characters.';

export const newPasswordSchema = string()
  .required('Enter a password')
  .min(8, 'Use at least 8 characters');

export const profileSchema = object({
  name: string().trim().required('Enter a name'),
  phone: optionalTextSchema,
});

export const newAccountSchema = profileSchema.shape({
  username: string().trim().required('Enter a user name'),
  password: newPasswordSchema,
});
