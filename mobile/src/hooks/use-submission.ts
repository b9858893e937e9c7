import { useState } from 'react';
import { useAdapters } from '../app-context.tsx';
import { useErrorMessage } from './use-error-message.ts';

interface Submission {
  isSubmitting: boolean;
  /** User-visible text of the last failure. */
  error: string | null;
  /** Runs `action` unless one is running. The action fails by rejecting or by resolving with user-visible text. */
  submitAction: (action: () => Promise<string | null> | Promise<void>) => void;
  clearError: () => void;
}

/** Holds the progress and the error of a form's submit action. */
export function useSubmission(): Submission {
  const { haptics } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const submitAction: Submission['submitAction'] = (action) => {
    if (isSubmitting) return;
    setIsSubmitting(true);
    setError(null);
    void action()
      .catch(getErrorMessage)
      .then((message) => {
        setIsSubmitting(false);
        if (typeof message !== 'string') return;
        setError(message);
        haptics.playFeedback('error');
      });
  };

  return { isSubmitting, error, submitAction, clearError: () => setError(null) };
}
