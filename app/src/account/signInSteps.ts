export type SignInStep = 'password' | 'signUp' | 'requestCode' | 'enterCode' | 'resetPassword';

export interface SignInStepProps {
  /** The address typed in the previous step. */
  email: string;
  /** True when the app was opened from a join link. */
  isInvited: boolean;
  onChangeStep: (step: SignInStep, email: string) => void;
}
