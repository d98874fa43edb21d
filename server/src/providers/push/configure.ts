// SCAFFOLD(community)
import type { Environment } from '../../config/environment';
import type { Runtime } from '../../dependencies';
import type { PushProvider } from './pushProvider';

export function configurePush(_environment: Environment, _runtime: Runtime): PushProvider | null {
  return null;
}
