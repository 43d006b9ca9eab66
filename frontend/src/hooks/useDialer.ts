import { useStore } from 'zustand';

import { useSite } from './useContent';
import { useAppServices } from './useServices';
import { formatDialableNumber } from '../utils/phoneNumbers';

/** Returns a function that calls site security, or undefined when its number is unknown. */
export function useSecurityCall(): (() => void) | undefined {
  const { dialer } = useAppServices();
  const phone = useSite()?.securityPhone;
  return phone ? () => dialer.dialNumber(phone) : undefined;
}

export function useUndialledNumber(): string | null {
  const { undialledNumber } = useStore(useAppServices().dialer.store);
  return undialledNumber && formatDialableNumber(undialledNumber.phone, undialledNumber.extension);
}
