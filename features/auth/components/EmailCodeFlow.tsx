import { useEffect, useState, type ReactNode } from 'react';
import type { CodeAttempt } from '@/domain/auth/emailCode';
import {
  clearPendingCode,
  loadPendingCode,
  sendCode,
  type CodeChannel,
  type PendingCode,
} from '../services/pendingCode';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

type Step = { name: 'address'; email: string } | ({ name: 'code' } & PendingCode);

interface EmailCodeFlowProps<Result> extends CodeChannel {
  addressMessage: string;
  verifyCode: (attempt: CodeAttempt) => Promise<Result>;
  onVerified: (result: Result, email: string) => Promise<unknown>;
}

/** Asks for an address and then for its code. It resumes at the code if one is pending. */
export function EmailCodeFlow<Result>(props: EmailCodeFlowProps<Result>): ReactNode {
  const { storage, requestCode, addressMessage, verifyCode, onVerified } = props;
  const [step, setStep] = useState<Step>();

  useEffect(() => {
    void loadPendingCode(storage).then((pendingCode) =>
      setStep(pendingCode ? { name: 'code', ...pendingCode } : { name: 'address', email: '' }),
    );
  }, [storage]);

  async function submitAddress(email: string): Promise<void> {
    setStep({ name: 'code', ...(await sendCode({ storage, requestCode }, email)) });
  }

  async function submitCode(attempt: CodeAttempt): Promise<void> {
    await onVerified(await verifyCode(attempt), attempt.email);
    await clearPendingCode(storage);
  }

  function editAddress(email: string): void {
    void clearPendingCode(storage);
    setStep({ name: 'address', email });
  }

  if (!step) return null;
  const { email } = step;
  if (step.name === 'address') {
    return <AddressStep message={addressMessage} initialEmail={email} onSend={submitAddress} />;
  }
  return (
    <CodeStep
      key={step.sentAt.getTime()}
      email={email}
      sentAt={step.sentAt}
      onVerify={(code) => submitCode({ email, code, requestId: step.requestId })}
      onResend={() => submitAddress(email)}
      onChangeAddress={() => editAddress(email)}
    />
  );
}
