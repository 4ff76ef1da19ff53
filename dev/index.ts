// The browser entry. `/?sample` opens a separate sample collection, and `/?insets` adds the safe
// area of a phone with a notch (or of any device: `/?insets=top,right,bottom,left`).
import { registerRootComponent } from 'expo';

import { browserServices } from './browserServices';
import { fillCollection } from './fill';
import type { FigureRecord } from './records';
import { withSample } from './sample/withSample';
import { createStage } from './stage';
import { createBlobStore } from './standIns/blobStore';
import { setDiskFull } from './standIns/files';
import { hideCoveredScreens } from './standIns/screens';

declare global {
  interface Window {
    /** For browser tests and benchmarks. */
    figshelf: {
      /** Replaces the collection, and resolves once the app shows the new one. */
      load(records: readonly FigureRecord[]): Promise<void>;
      /** The paths of all the files in the app's storage. */
      files(): Promise<string[]>;
      setDiskFull(full: boolean): void;
      /** Runs SQL on the app's own connection, so that a test can make the database really fail. */
      sql(statements: string): Promise<void>;
    };
  }
}

const query = new URLSearchParams(location.search);

function requestedInsets() {
  const edges = query.has('insets') ? query.get('insets') || '59,0,34,0' : '';
  const [top = 0, right = 0, bottom = 0, left = 0] = edges.split(',').map(Number);
  return { top, right, bottom, left };
}

const isSample = query.has('sample');
const store = createBlobStore(isSample ? 'sample' : 'figshelf');
const plain = browserServices(store);
const services = isSample ? withSample(plain, store) : plain;
const { Stage, whileUnmounted } = createStage(services, requestedInsets());

window.figshelf = {
  load: (records) => whileUnmounted(() => fillCollection(services, store, records)),
  files: () => store.paths(''),
  setDiskFull,
  sql: async (statements) => (await services.openDatabase()).execAsync(statements),
};

hideCoveredScreens();
registerRootComponent(Stage);
