import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { REFUSAL_STATUS } from '@/contract/replies';
import { toProblem } from '@/services/api/problem';

import { useToast, type Toast } from '../ui/use-toast';

/** Puts a failed call into words: the server's own, where it gave any. */
export function useProblemText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const problem = toProblem(error);
    return (problem.kind !== 'stale' && problem.message) || t('common.unreachable');
  };
}

type AttemptOptions = {
  /** What Retry does, where that is not simply the same call again. */
  retry?: () => void;
  /** Shows a refusal in place; without it, a refusal is a toast. */
  onRefused?: (message: string, field: string | undefined) => void;
};

/**
 * Runs a call and never throws: no connection gives a toast with Retry, a 402 opens Premium, and any other
 * refusal is shown. Once the user has left, a failure is only told.
 */
export function useAttempt(): (call: () => Promise<unknown>, options?: AttemptOptions) => Promise<void> {
  const navigation = useNavigation();
  const showToast = useToast();
  const describe = useProblemText();
  const retryToast = useRef<Toast | null>(null);
  const mounted = useRef(false);

  // Retry must not save what the user has walked away from.
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      showToast((current) => (current === retryToast.current ? null : current));
    };
  }, [showToast]);

  function report(error: unknown, { retry, onRefused }: AttemptOptions): void {
    const problem = toProblem(error);
    if (problem.kind === 'stale') return;
    if (!mounted.current) showToast({ message: describe(problem) });
    else if (problem.kind === 'unreachable') {
      retryToast.current = { message: describe(problem), retry };
      showToast(retryToast.current);
    } else if (problem.status === REFUSAL_STATUS.premium_required) navigation.navigate('Premium');
    else if (onRefused) onRefused(problem.message, problem.field);
    else showToast({ message: problem.message });
  }

  async function attempt(call: () => Promise<unknown>, options: AttemptOptions = {}): Promise<void> {
    showToast(null);
    try {
      await call();
    } catch (error) {
      report(error, { ...options, retry: options.retry ?? (() => void attempt(call, options)) });
    }
  }

  return attempt;
}
