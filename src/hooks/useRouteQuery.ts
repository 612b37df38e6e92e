import type {RouteInput, RouteName} from '@halqa/contract';
import {useQuery} from '@tanstack/react-query';
import {useAppLanguage, useServices} from '../context/services';
import type {ItemType} from '../services/cache/items';
import {useLoadStatus, useMayCall} from './useList';
import {useRefetchOnFocus} from './useRefetchOnFocus';

export function useRouteQuery<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
  options: {isEnabled?: boolean} = {},
) {
  const queryOptions = useServices().queries.getOptions(name, input);
  const query = useQuery({
    ...queryOptions,
    enabled: useMayCall(name) && options.isEnabled !== false,
  });
  useRefetchOnFocus(queryOptions.queryKey);
  return {
    data: query.data,
    error: query.error,
    status: useLoadStatus(query),
    refresh: () => query.refetch(),
  };
}

/** A public item by id. data is null when the item is no longer public. */
export function useItem<Type extends ItemType>(type: Type, id: string) {
  // The key of an event or album holds the language.
  useAppLanguage();
  const query = useQuery(useServices().items.getOptions(type, id));
  return {
    data: query.data,
    status: useLoadStatus(query),
    refresh: () => query.refetch(),
  };
}
