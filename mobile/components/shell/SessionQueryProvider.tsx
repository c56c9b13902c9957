import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useSessionStore, type Session } from '@/store/session';
import { createPersistOptions } from '@/utils/offlineCopy';
import { createQueryClient } from '@/utils/queryClient';

function QueryProvider({ session, children }: PropsWithChildren<{ session: Session | null }>) {
  const [queryClient] = useState(() => createQueryClient(session));
  const [persistOptions] = useState(() => session && createPersistOptions(session));
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!persistOptions)
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  return (
    // The restored copy shows at once, and is refetched however recent it is.
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

/** Each session gets its own cache, so a late response can never reach the next user. */
export function SessionQueryProvider({ children }: PropsWithChildren) {
  const session = useSessionStore((state) => state.session);
  return (
    <QueryProvider key={session?.token} session={session}>
      {children}
    </QueryProvider>
  );
}
