import logins from '../../logins.json';
import { getPhone, useDevData } from './devApi';

const QR_GROUP = 'QR codes';
const SCAN_DURATION_MILLISECONDS = 1_500;

export function LoginsSection() {
  return (
    <section>
      <h2>Test logins</h2>
      {logins.customers.map(
        ({ use, fullName, phone, pin, nationalId, birthDate, accountNumber, cardLastDigits }) => (
          <p key={phone}>
            <b>
              {use}: {fullName}
            </b>
            <br />
            {phone}
            {pin && ` · PIN ${pin}`} · account {accountNumber} · card {cardLastDigits} · born{' '}
            {birthDate} · NIK {nationalId}
          </p>
        )
      )}
      {logins.staff.map(({ role, email, password }) => (
        <p key={email}>
          <b>
            <a href="/console" target="_blank">
              Console
            </a>{' '}
            {role}
          </b>
          <br />
          {email} · {password}
        </p>
      ))}
    </section>
  );
}

export function MessagesSection() {
  const messages = useDevData<{ channel: string; recipient: string; text: string }[]>(
    '/simulator/messages',
    1_000
  );
  return (
    <section>
      <h2>Sent SMS and e-mail</h2>
      {!messages?.length && <p>Codes appear here.</p>}
      {messages
        ?.slice(-4)
        .reverse()
        .map(({ channel, recipient, text }, index) => {
          const smsCode = channel === 'sms' && /\b\d{6}\b/.exec(text)?.[0];
          return (
            <p key={index}>
              <b>{recipient}</b> {text}
              {smsCode && (
                <button onClick={() => getPhone()?.device.setState({ smsCode })}>Autofill</button>
              )}
            </p>
          );
        })}
    </section>
  );
}

function showQrCode(visibleQrCode: string): void {
  getPhone()?.device.setState({ visibleQrCode });
  setTimeout(
    () => getPhone()?.device.setState({ visibleQrCode: null }),
    SCAN_DURATION_MILLISECONDS
  );
}

export function SampleSections() {
  const samples =
    useDevData<{ samples: { group: string; label: string; value: string }[] }>('/panel')?.samples ??
    [];
  return [...new Set(samples.map((sample) => sample.group))].map((group) => (
    <section key={group}>
      <h2>{group}</h2>
      {group === QR_GROUP && (
        <p>
          Open QR Pay, then choose a code.
          <input
            placeholder="Or paste one, then Enter"
            onKeyDown={(event) => event.key === 'Enter' && showQrCode(event.currentTarget.value)}
          />
        </p>
      )}
      {samples
        .filter((sample) => sample.group === group)
        .map(({ label, value }) =>
          group === QR_GROUP ? (
            <button key={label} onClick={() => showQrCode(value)}>
              {label}
            </button>
          ) : (
            <p key={label}>
              {label}: <b>{value}</b>
            </p>
          )
        )}
    </section>
  ));
}
