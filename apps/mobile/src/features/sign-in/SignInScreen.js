import { useState } from 'react';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { WelcomeFrame } from './WelcomeFrame';

const START = { channel: 'email', address: '', codeSent: false };

export function SignInScreen() {
  const [progress, setProgress] = useState(START);
  const { codeSent, ...to } = progress;
  return (
    <WelcomeFrame>
      {codeSent ? (
        <CodeStep {...to} onChangeAddress={() => setProgress({ ...to, codeSent: false })} />
      ) : (
        <AddressStep
          {...to}
          autoFocus={progress !== START}
          onSent={(address) => setProgress({ ...to, address, codeSent: true })}
          onSwitch={(channel) => setProgress({ ...START, channel })}
        />
      )}
    </WelcomeFrame>
  );
}
