export type SignInStep = 'password' | 'signUp' | 'requestCode' | 'enterCode' | 'resetPassword';

export interface SignInStepProps {
  /** The address typed in the previous step. */
  email: string;
  onChangeStep: (step: SignInStep, email: string) => void;
}
