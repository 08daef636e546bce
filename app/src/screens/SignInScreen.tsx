import { useState, type ComponentType } from 'react';

import { EnterCodeStep, RequestCodeStep } from '../account/EmailCodeSteps';
import { PasswordStep } from '../account/PasswordStep';
import { ResetPasswordStep } from '../account/ResetPasswordStep';
import type { SignInStep, SignInStepProps } from '../account/signInSteps';
import { SignUpStep } from '../account/SignUpStep';
import type { ScreenProps } from '../navigation/routes';

const STEPS: Record<SignInStep, ComponentType<SignInStepProps>> = {
  password: PasswordStep,
  signUp: SignUpStep,
  requestCode: RequestCodeStep,
  enterCode: EnterCodeStep,
  resetPassword: ResetPasswordStep,
};

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const [state, setState] = useState<{ step: SignInStep; email: string }>({ step: 'password', email: '' });
  const Step = STEPS[state.step];
  return (
    <Step
      email={state.email}
      isInvited={route.params?.joinCode !== undefined}
      onChangeStep={(step, email) => setState({ step, email })}
    />
  );
}
