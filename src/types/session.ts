/** `unauthorized` means that the server refused the token. */
export type SessionEndReason = 'sign_out' | 'unauthorized';
