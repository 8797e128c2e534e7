import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast } from '../components/molecules/Toast';
import { requireContext } from './requireContext';

const TOAST_DURATION_MS = 4_000;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  // An object, so that repeating a message restarts its timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback<ShowToast>(message => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast) {
      const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} message={toast.message} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return requireContext(useContext(ToastContext), 'ToastProvider');
}
