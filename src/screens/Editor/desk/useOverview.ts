import moment from 'moment';
import {useRouteQuery} from '../../../hooks/useRouteQuery';

export function useOverview() {
  return useRouteQuery('getOverview', {
    query: {utcOffset: moment().utcOffset()},
  });
}
