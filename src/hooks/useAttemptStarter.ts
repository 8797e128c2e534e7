import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../context/AccountContext';
import { useToast } from '../context/ToastContext';
import type { ActiveAttempt } from '../domain/activeAttempt';
import { QUICK_PRACTICE_LENGTH } from '../domain/draw';
import { getErrorKey } from '../i18n/errorKeys';
import { useRootNavigation } from '../navigation/routes';
import { type AttemptRequest, EmptyPoolError } from '../services/account/ExamService';
import { ConnectionError } from '../services/api/ApiError';

export interface AttemptStarter {
  /** The request whose questions are loading. */
  startingRequest: AttemptRequest | null;
  /** Whether a request waits for the user to resume or discard the unfinished attempt. */
  isBlocked: boolean;
  requestAttempt(request: AttemptRequest): void;
  replaceActiveAttempt(): void;
  cancelRequest(): void;
}

/** Starts attempts and opens the runner. Render a `ResumePrompt` with the result. */
export function useAttemptStarter(): AttemptStarter {
  const { t } = useTranslation();
  const { exam, store, bankSync } = useAccount();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const [blockedRequest, setBlockedRequest] = useState<AttemptRequest | null>(null);

  // Fetches editors' changes before the draw, so that Start never waits for the network.
  useFocusEffect(useCallback(() => bankSync.syncInBackground(), [bankSync]));

  const openRunner = ({ mode, answers }: ActiveAttempt): void => {
    navigation.navigate('ExamRunner');
    if (mode === 'quick' && answers.length < QUICK_PRACTICE_LENGTH) {
      showToast(t('setup.smallPool', { count: answers.length }));
    }
  };

  const start = useMutation({
    mutationFn: (request: AttemptRequest) => exam.startAttempt(request),
    onSuccess: attempt => {
      if (navigation.isFocused()) {
        openRunner(attempt);
      } else if (store.state.activeAttempt === attempt) {
        // The user left while the questions were loading.
        exam.discardAttempt();
      }
    },
    onError: error => showToast(t(getStartErrorKey(error))),
  });

  return {
    startingRequest: start.isPending ? start.variables : null,
    isBlocked: blockedRequest !== null,
    requestAttempt(request) {
      if (store.state.activeAttempt) {
        setBlockedRequest(request);
      } else if (!start.isPending) {
        start.mutate(request);
      }
    },
    replaceActiveAttempt() {
      setBlockedRequest(null);
      if (blockedRequest) {
        start.mutate(blockedRequest);
      }
    },
    cancelRequest: () => setBlockedRequest(null),
  };
}

function getStartErrorKey(error: Error): ParseKeys {
  if (error instanceof EmptyPoolError) {
    return 'errors.emptyPool';
  }
  return error instanceof ConnectionError ? 'errors.connectToStart' : getErrorKey(error);
}
