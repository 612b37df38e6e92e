import {useAppSelector} from '../context/services';
import {selectActivity, selectOwnerId} from '../store/selectors';

/** While this is true, nothing on screen may reveal that the member has a story. */
export function useIsPinLocked(): boolean {
  return useAppSelector(
    state =>
      selectActivity(state).hasPin &&
      state.runtime.unlockedUserId !== selectOwnerId(state),
  );
}
