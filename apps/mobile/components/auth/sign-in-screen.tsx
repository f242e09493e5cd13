import { useEffect, useState, type ReactNode } from 'react';
import type { Challenge, Contact } from '@/hooks/auth';
import { CodeStep } from './code-step';
import { ContactStep } from './contact-step';
import { NameStep } from './name-step';
import { abandonSignIn, returnFromSignIn } from './use-sign-in';

type Progress =
  | { step: 'contact'; previous?: Contact }
  | { step: 'code'; challenge: Challenge }
  | { step: 'name' };

export function SignInScreen({ next }: { next: string | undefined }): ReactNode {
  const [progress, setProgress] = useState<Progress>({ step: 'contact' });
  useEffect(() => abandonSignIn, []);
  const finish = (): void => returnFromSignIn(next);
  const awaitCode = (challenge: Challenge): void => setProgress({ step: 'code', challenge });

  if (progress.step === 'name') return <NameStep onDone={finish} />;
  if (progress.step === 'contact') {
    return <ContactStep previous={progress.previous} onSent={awaitCode} onSignedIn={finish} />;
  }
  const { challenge } = progress;
  return (
    <CodeStep
      key={challenge.sentAt}
      challenge={challenge}
      onSent={awaitCode}
      onBack={() => setProgress({ step: 'contact', previous: challenge.contact })}
      onSignedIn={(user) => (user.name === '' ? setProgress({ step: 'name' }) : finish())}
    />
  );
}
