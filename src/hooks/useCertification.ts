import { useAccountState } from '../context/AccountContext';
import type { Certification } from '../domain/models';
import { getCertification } from '../services/account/selectors';

/** Returns the certification with `certificationId`, by default the selected one. */
export function useCertification(certificationId?: string): Certification {
  return useAccountState(state => getCertification(state, certificationId));
}
