import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { WelcomeFrame } from './WelcomeFrame';

export function SignInScreen() {
  const [{ email, codeSent }, setProgress] = useState({ email: '', codeSent: false });
  return (
    <WelcomeFrame>
      {codeSent ? (
        <CodeStep email={email} onChangeEmail={() => setProgress({ email, codeSent: false })} />
      ) : (
        <EmailStep email={email} onSent={(to) => setProgress({ email: to, codeSent: true })} />
      )}
    </WelcomeFrame>
  );
}
