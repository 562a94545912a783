import { ConfirmProvider } from './ConfirmProvider';
import { SheetFrame, type SheetProps } from './SheetFrame';

/**
 * iOS presents a second modal only from inside the first, so the content gets
 * its own `ConfirmProvider`.
 */
export function Sheet({ children, ...props }: SheetProps) {
  return (
    <SheetFrame {...props}>
      <ConfirmProvider>{children}</ConfirmProvider>
    </SheetFrame>
  );
}
