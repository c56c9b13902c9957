import { formatPhone } from '@inlay/core/input/phone';
import { QueryClient, useQuery } from '@tanstack/react-query';
import type { CSSProperties } from 'react';
import { colors } from '@/constants/theme';
import { TEST_LOGINS, TEST_PASSWORD } from '../test-logins';

const SHOWN_MESSAGE_COUNT = 4;
const queryClient = new QueryClient();

interface Outbox {
  sms: { phone: string; text: string }[];
  mail: { to: string; text: string }[];
}

function SentMessages({
  title,
  messages,
}: {
  title: string;
  messages: { recipient: string; text: string }[];
}) {
  return (
    <section>
      <h2 style={styles.heading}>{title}</h2>
      {messages.length === 0 && <p style={styles.note}>None yet.</p>}
      {messages
        .slice(-SHOWN_MESSAGE_COUNT)
        .reverse()
        .map(({ recipient, text }, index) => (
          <p key={index} style={styles.entry}>
            <code style={styles.code}>{/\b\d{6}\b/.exec(text)?.[0] ?? text}</code>
            <span style={styles.note}>{recipient}</span>
          </p>
        ))}
    </section>
  );
}

/** The app in a phone-sized frame, beside the test logins and the codes that the server has sent. */
export function PreviewPage({ apiUrl }: { apiUrl: string }) {
  const { data: outbox = { sms: [], mail: [] } } = useQuery(
    {
      queryKey: ['outbox'],
      queryFn: async (): Promise<Outbox> => (await fetch(`${apiUrl}/dev/outbox`)).json(),
      refetchInterval: 1000,
    },
    queryClient,
  );

  return (
    <main style={styles.page}>
      <iframe title="Inlay" src={window.location.href} allow="geolocation" style={styles.phone} />
      <aside style={styles.panel}>
        <h1 style={{ margin: 0, color: colors.brand }}>Inlay preview</h1>
        <p style={styles.note}>All sample people and clinics are made up.</p>
        <h2 style={styles.heading}>Test logins</h2>
        {[
          ...Object.values(TEST_LOGINS),
          { phone: TEST_PASSWORD, label: 'Password for all three' },
        ].map(({ phone, label }) => (
          <p key={phone} style={styles.entry}>
            <code style={styles.code}>{phone}</code>
            <span style={styles.note}>{label}</span>
          </p>
        ))}
        <SentMessages
          title="SMS codes, newest first"
          messages={outbox.sms.map(({ phone, text }) => ({ recipient: formatPhone(phone), text }))}
        />
        {outbox.mail.length > 0 && (
          <SentMessages
            title="E-mail codes"
            messages={outbox.mail.map(({ to, text }) => ({ recipient: to, text }))}
          />
        )}
      </aside>
    </main>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    background: colors.brandTint,
    fontFamily: 'system-ui, sans-serif',
  },
  phone: {
    width: 390,
    height: 'min(844px, calc(100vh - 48px))',
    border: `10px solid ${colors.text}`,
    borderRadius: 36,
    background: colors.page,
  },
  panel: { width: 280, maxHeight: '95vh', overflowY: 'auto', color: colors.text },
  heading: { margin: '20px 0 8px', fontSize: 15 },
  entry: {
    display: 'flex',
    flexDirection: 'column',
    margin: '0 0 6px',
    padding: '8px 12px',
    borderRadius: 12,
    background: colors.card,
  },
  code: { fontSize: 17, fontWeight: 700, userSelect: 'all' },
  note: { fontSize: 13, color: colors.secondary },
} satisfies Record<string, CSSProperties>;
