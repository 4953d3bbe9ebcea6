import { createContext, useContext, type Dispatch, type SetStateAction } from 'react';

export type Toast = { message: string; retry?: () => void };

/** Shows a toast in place of the current one; `null` clears it. */
type ShowToast = Dispatch<SetStateAction<Toast | null>>;

export const ShowToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast needs a ToastProvider');
  return showToast;
}
