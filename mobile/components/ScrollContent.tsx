import { useScrollToTop } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { QueryFallback, RefreshFailureNotice, type QueryStatus } from '@/components/QueryFallback';
import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

/** Leaves room under the focused input for its error text. */
const KEYBOARD_CLEARANCE = 72;

/** A screen's scrolling body. It keeps the focused input above the keyboard. */
export function ScrollContent({ children }: PropsWithChildren) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.page}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export function RefreshableContent({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh(): Promise<unknown> }>) {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={contentStyles.page}
      refreshControl={<RefreshControl {...usePullToRefresh(onRefresh)} />}
    >
      {children}
    </ScrollView>
  );
}

interface QueryContentProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  children(data: Data): ReactNode;
}

/** The scrolling body of a screen that shows one query, with pull-to-refresh and every state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  return (
    <RefreshableContent onRefresh={query.refetch}>
      <RefreshFailureNotice query={query} />
      {query.data === undefined ? <QueryFallback query={query} /> : children(query.data)}
    </RefreshableContent>
  );
}

export const contentStyles = StyleSheet.create({
  page: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xxxl },
  list: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xxxl },
});
