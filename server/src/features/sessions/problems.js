export const INVALID_CREDENTIALS = {
  status: 401,
  code: 'invalid_credentials',
  title: "That didn't match. Check the e-mail address and the code or password.",
};
