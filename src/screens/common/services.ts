import { createContext } from 'react';
import type { Books } from '../../books/books';
import type { Business } from '../../domain/business';
import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import type { Ports } from '../../ports/ports';
import { useRequiredContext } from '../../ui/use-required-context';

export interface BusinessState {
  /** `DEFAULT_BUSINESS` until onboarding is complete. */
  business: Business;
  currency: Currency;
  isOnboarded: boolean;
}

export const PortsContext = createContext<Ports | null>(null);
export const BooksContext = createContext<Books | null>(null);
export const BusinessContext = createContext<BusinessState | null>(null);
export const TodayContext = createContext<IsoDate | null>(null);

export function usePorts(): Ports {
  return useRequiredContext(PortsContext, 'PortsContext');
}

export function useBooks(): Books {
  return useRequiredContext(BooksContext, 'BooksContext');
}

export function useBusinessState(): BusinessState {
  return useRequiredContext(BusinessContext, 'BusinessContext');
}

export function useBusiness(): Business {
  return useBusinessState().business;
}

export function useCurrency(): Currency {
  return useBusinessState().currency;
}

/** The local date. It changes at midnight and when the app resumes. */
export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
