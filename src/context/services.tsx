import {QueryClientProvider} from '@tanstack/react-query';
import {createContext, useContext, type PropsWithChildren} from 'react';
import {Provider, useSelector} from 'react-redux';
import type {Services} from '../services/createServices';
import type {RootState} from '../store/createStore';
import {selectLanguage, selectUser} from '../store/selectors';

type Props = PropsWithChildren<{services: Services}>;

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({services, children}: Props) {
  return (
    <ServicesContext value={services}>
      <Provider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          {children}
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesProvider ancestor');
  }
  return services;
}

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppLanguage = () => useAppSelector(selectLanguage);
export const useMember = () => useAppSelector(selectUser);
export const usePlatform = () => useServices().platform;
export const useIsRtl = () => usePlatform().layout.direction === 'rtl';
