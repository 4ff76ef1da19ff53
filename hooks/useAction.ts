// Runs what a button starts: once at a time however fast it is tapped, keeping any failure to show.
import { useRef, useState } from 'react';

import { CancelledError } from '../inventory/task';
import { useErrorText } from './useErrorText';

export function useAction() {
  const errorText = useErrorText();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  function run(work: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    work()
      .catch((error: unknown) => {
        if (!(error instanceof CancelledError)) setFailure(errorText(error));
      })
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy, failure, dismiss: () => setFailure(null) };
}
