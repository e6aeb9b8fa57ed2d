let serverOffsetMilliseconds = 0;

/** Returns epoch milliseconds by the server's clock once it has answered, else by the phone's. */
export function getCurrentTime(): number {
  return Date.now() + serverOffsetMilliseconds;
}

export function synchronizeClock(serverTime: string): void {
  serverOffsetMilliseconds = Date.parse(serverTime) - Date.now();
}

export function hasPassed(instant: string): boolean {
  return Date.parse(instant) <= getCurrentTime();
}
