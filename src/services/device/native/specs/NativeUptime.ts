import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented by `UptimeModule.kt` and `UptimeModule.mm`. */
export interface Spec extends TurboModule {
  getMilliseconds(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Uptime');
