import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getPhone, postToDev, useDevData } from './devApi';

const CLOCK_STEPS = {
  '1 min': 60,
  '11 min': 660,
  '31 min': 1_860,
  '1 day': 86_400,
  '30 days': 2_592_000,
};

function useDevAction() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ path, body }: { path: string; body?: object }) => postToDev(path, body),
    onSettled: () => queryClient.invalidateQueries(),
  });
}

export function ClockSection() {
  const now = useDevData<{ now: string }>('/clock')?.now;
  const action = useDevAction();
  useEffect(() => {
    if (now) {
      getPhone()?.synchronizeClock(now);
    }
  }, [now]);
  return (
    <section>
      <h2>Clock</h2>
      <p>
        {now && new Date(now).toLocaleString('en-GB', { timeZone: 'Asia/Jakarta' })} WIB. Advancing
        it runs every job.
      </p>
      {Object.entries(CLOCK_STEPS).map(([label, seconds]) => (
        <button
          key={label}
          disabled={action.isPending}
          onClick={() => action.mutate({ path: '/clock/advance', body: { seconds } })}
        >
          +{label}
        </button>
      ))}
    </section>
  );
}

export function FailureModesSection() {
  const path = '/simulator/failure-modes';
  const data = useDevData<{ modes: string[]; partners: Record<string, string> }>(path);
  const action = useDevAction();
  return (
    <section>
      <h2>Partner failures</h2>
      {Object.entries(data?.partners ?? {}).map(([partner, mode]) => (
        <label key={partner}>
          {partner}
          <select
            value={mode}
            onChange={({ target }) =>
              action.mutate({ path, body: { partner, mode: target.value } })
            }
          >
            {data?.modes.map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}

export function ActionsSection() {
  const actions = useDevData<{ actions: { label: string; path: string }[] }>('/panel')?.actions;
  const action = useDevAction();
  return (
    <section>
      <h2>For the signed-in customer</h2>
      {actions?.map(({ label, path }) => (
        <button key={label} onClick={() => action.mutate({ path })}>
          {label}
        </button>
      ))}
      <p>{action.error?.message ?? JSON.stringify(action.data)}</p>
    </section>
  );
}
