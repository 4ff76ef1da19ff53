// What the collection's reads and writes work with.
import type { Services } from '../device/services';
import type { Repository } from './repository';

export type StorageServices = Pick<
  Services,
  'files' | 'images' | 'archive' | 'settings' | 'newId' | 'now'
>;

export interface Context {
  repository: Repository;
  services: StorageServices;
}
