import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../ui';
import { SheetFrame } from './SheetFrame';

export interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const [answer, setAnswer] = useState<boolean | null>(null);
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const confirm = useCallback<Confirm>(
    nextOptions =>
      new Promise(resolve => {
        // A second tap must not replace the question that is on screen.
        if (resolveRef.current) {
          resolve(false);
          return;
        }
        resolveRef.current = resolve;
        setOptions(nextOptions);
      }),
    [],
  );

  function handleClose(): void {
    resolveRef.current?.(answer === true);
    resolveRef.current = null;
    setOptions(null);
    setAnswer(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && (
        <SheetFrame
          isOpen={answer === null}
          onClose={handleClose}
          title={options.title}
          footer={
            <>
              <Button
                label={options.confirmLabel}
                variant={options.isDestructive ? 'dangerFilled' : 'primary'}
                onPress={() => setAnswer(true)}
              />
              <Button
                label={options.cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={() => setAnswer(false)}
              />
            </>
          }
        >
          <Text color="muted">{options.message}</Text>
        </SheetFrame>
      )}
    </ConfirmContext>
  );
}

/** The returned function resolves after the sheet has closed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires a ConfirmProvider');
  }
  return confirm;
}
