import { useQuery } from '@tanstack/react-query';
import type { FakeDeviceState } from '../../devices/fakeDevice';
import { getPhone } from './devApi';

function showAppLock(): void {
  getPhone()?.deviceLock.setState({ mode: 'absent' });
  getPhone()?.session.setState(({ session }) => ({ isLocked: session?.scope === 'banking' }));
}

export function DeviceSection() {
  const { data: device, refetch } = useQuery({
    queryKey: ['device'],
    queryFn: () => getPhone()?.device.getState() ?? null,
    refetchInterval: 500,
  });
  if (!device) {
    return null;
  }
  const changeDevice = (change: Partial<FakeDeviceState>) => {
    getPhone()?.device.setState(change);
    void refetch();
  };
  return (
    <section>
      <h2>Phone</h2>
      <label>
        Offline
        <input
          type="checkbox"
          checked={!device.isOnline}
          onChange={() => changeDevice({ isOnline: !device.isOnline })}
        />
      </label>
      {Object.entries(device.permissions).map(([name, status]) => (
        <label key={name}>
          Allow {name}
          <input
            type="checkbox"
            checked={status === 'granted'}
            onChange={({ target }) =>
              changeDevice({
                permissions: {
                  ...device.permissions,
                  [name]: target.checked ? 'granted' : 'blocked',
                },
              })
            }
          />
        </label>
      ))}
      <button onClick={() => window.frames[0]?.location.reload()}>Restart the app</button>
      <button onClick={showAppLock}>Lock the app</button>
      {device.events.slice(-3).map((event, index) => (
        <p key={index}>{event}</p>
      ))}
    </section>
  );
}
