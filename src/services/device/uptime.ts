export interface Uptime {
  /** Time since boot. It includes sleep, unlike `performance.now()`, and no setting changes it. */
  getMilliseconds(): number;
}
