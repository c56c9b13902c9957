import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { Column } from '@/components/Layout';
import { useHasOpenSheet } from '@/store/sheets';

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const hasOpenSheet = useHasOpenSheet();
  return (
    <BottomSheetModalProvider>
      <Column fill collapsable={false} aria-hidden={hasOpenSheet}>
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
