// Fills a database with the sample collection the first time that it is opened.
import { openedOnce } from '../../device/database';
import type { Services } from '../../device/services';
import { fillCollection } from '../fill';
import type { BlobStore } from '../standIns/blobStore';
import { sampleRecords } from './figures';

const FILLED_KEY = 'sampleFilled';

export function withSample(services: Services, store: BlobStore): Services {
  const openDatabase = openedOnce(async () => {
    if (!services.settings.get(FILLED_KEY)) {
      await fillCollection(services, store, sampleRecords(services.now()));
      services.settings.set(FILLED_KEY, 'yes');
    }
    return services.openDatabase();
  });
  return { ...services, openDatabase };
}
