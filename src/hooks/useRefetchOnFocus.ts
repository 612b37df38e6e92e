import {NavigationContext} from '@react-navigation/native';
import {hashKey, useQueryClient, type QueryKey} from '@tanstack/react-query';
import {useContext, useEffect} from 'react';

/** A screen stays mounted behind others, so returning to it is what refreshes it. */
export function useRefetchOnFocus(queryKey: QueryKey) {
  const queryClient = useQueryClient();
  const navigation = useContext(NavigationContext);
  const queryHash = hashKey(queryKey);
  useEffect(
    () =>
      navigation?.addListener('focus', () =>
        queryClient.refetchQueries(
          {predicate: query => query.queryHash === queryHash, stale: true},
          {cancelRefetch: false},
        ),
      ),
    [navigation, queryClient, queryHash],
  );
}
