export type SignedOutParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
};
