import type {Activity} from '../../store/activity';
import type {CoreServices} from '../coreServices';

/** What one delivery task works with. It is bound to the session that started it. */
export type DeliveryContext = CoreServices & {
  ownerId: string;
  getActivity(): Activity;
  /** Throws if the session has ended, so that an erased account is not recreated. */
  setActivity(values: Partial<Activity>): void;
  /**
   * Runs a change to the phone's alerts, or rejects if the session has ended.
   * Signing out waits for update, so it must send no request.
   */
  updateAlerts(update: () => Promise<unknown>): Promise<unknown>;
};
