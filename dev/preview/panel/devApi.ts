import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type {} from '../controls';

/** Undefined while the phone's page is loading. */
export function getPhone(): Window['wafiraPreview'] | undefined {
  return window.frames[0]?.wafiraPreview;
}

export async function postToDev(path: string, body: object = {}): Promise<unknown> {
  const headers = {
    Authorization: `Bearer ${getPhone()?.session.getState().session?.accessToken}`,
  };
  return (await axios.post(`/api/dev${path}`, body, { headers })).data;
}

export function useDevData<Data>(path: string, refetchInterval = 2_000): Data | undefined {
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await axios.get<Data>(`/api/dev${path}`)).data,
    refetchInterval,
  }).data;
}
