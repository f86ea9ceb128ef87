import type { Services } from '../../services/services';
import type { StoreApi } from '../store';
import type { SessionControllers } from './controllers';

/** What every part of a Camera or Viewer controller works with. */
export interface SessionContext {
  store: StoreApi;
  services: Services;
  controllers: SessionControllers;
}
