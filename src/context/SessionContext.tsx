import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useStore } from 'zustand';

import { Session, type SessionState } from '../services/session/Session';
import { SignInFlow } from '../services/session/SignInFlow';
import { useDependencies } from './DependenciesContext';
import { requireContext } from './requireContext';

interface SessionServices {
  session: Session;
  signInFlow: SignInFlow;
}

const SessionContext = createContext<SessionServices | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const dependencies = useDependencies();
  const [services] = useState(() => {
    const session = new Session(dependencies);
    return { session, signInFlow: new SignInFlow(session, dependencies) };
  });

  useEffect(() => {
    services.session.restoreSession();
    return () => {
      services.session.close();
    };
  }, [services]);

  return <SessionContext value={services}>{children}</SessionContext>;
}

export function useSession(): SessionServices {
  return requireContext(useContext(SessionContext), 'SessionProvider');
}

export function useSessionState(): SessionState {
  return useStore(useSession().session.observable);
}
