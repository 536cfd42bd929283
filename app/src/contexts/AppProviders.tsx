import type { ReactElement, ReactNode } from 'react';
import { PhoneContext } from './PhoneContext';

interface AppProvidersProps {
  children: ReactNode;
}

export const AppProviders = ({ children }: AppProvidersProps): ReactElement => (
  <PhoneContext value={null}>{children}</PhoneContext>
);
