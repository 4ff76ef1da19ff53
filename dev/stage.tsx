// Shows the app in the browser, and can take it down while its data is replaced.
import { useEffect, useState } from 'react';
import { flushSync } from 'react-dom';
import {
  type EdgeInsets,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from '../app/App';
import type { Services } from '../device/services';

export function createStage(services: Services, insets: EdgeInsets) {
  let onReady: () => void;
  const nextReady = () => new Promise<void>((resolve) => (onReady = resolve));
  const reportReady = () => onReady();
  let show: (shown: boolean) => void;
  // An app that is still starting may be in the middle of a migration, so work waits for it.
  let idle = nextReady();

  function Stage() {
    const [shown, setShown] = useState(true);
    useEffect(() => {
      show = setShown;
    }, []);
    return (
      <SafeAreaProvider>
        <SafeAreaInsetsContext value={insets}>
          {shown && <App services={services} onReady={reportReady} />}
        </SafeAreaInsetsContext>
      </SafeAreaProvider>
    );
  }

  /** Resolves once a fresh app is up again. */
  function whileUnmounted(work: () => Promise<void>): Promise<void> {
    const turn = idle.then(async () => {
      flushSync(() => show(false));
      try {
        await work();
      } finally {
        const ready = nextReady();
        show(true);
        await ready;
      }
    });
    idle = turn.catch(() => undefined);
    return turn;
  }

  return { Stage, whileUnmounted };
}
