// Waits for the fonts and the collection, then shows the screens, or why it cannot.
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { OverlayHost } from '../components/Overlay';
import { ToastHost } from '../components/Toast';
import { FONTS } from '../constants/typography';
import { DatabaseInUseError, NoSpaceError } from '../device/errors';
import { CollectionContext, useOpenCollection } from '../hooks/useCollection';
import { useColors } from '../hooks/useTheme';
import { NewerDatabaseError } from '../storage/errors';
import { type Trouble, TroubleView } from '../views/trouble/TroubleView';
import { Navigation } from './Navigation';

function troubleOf(error: unknown): Trouble {
  if (error instanceof NewerDatabaseError) return 'newer';
  if (error instanceof NoSpaceError) return 'noSpace';
  return error instanceof DatabaseInUseError ? 'inUse' : 'wontOpen';
}

function Unexpected({ resetErrorBoundary }: FallbackProps) {
  return <TroubleView trouble="unexpected" onRetry={resetErrorBoundary} />;
}

export function Startup({ onReady }: { onReady?: () => void }) {
  const { scheme } = useColors();
  const opening = useOpenCollection();
  const [fontsLoaded, fontError] = useFonts({ ...FONTS, ...Ionicons.font });
  const ready = (fontsLoaded || fontError !== null) && !opening.isPending;

  useEffect(() => {
    if (ready) onReady?.();
  }, [ready, onReady]);

  if (!ready) return null;
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {opening.data ? (
        <ErrorBoundary FallbackComponent={Unexpected}>
          <CollectionContext value={opening.data}>
            <ToastHost>
              <OverlayHost>
                <Navigation />
              </OverlayHost>
            </ToastHost>
          </CollectionContext>
        </ErrorBoundary>
      ) : (
        <TroubleView trouble={troubleOf(opening.error)} onRetry={() => void opening.refetch()} />
      )}
    </>
  );
}
