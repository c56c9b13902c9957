import { pathToFileURL } from 'node:url';
import type { ExternalServices } from './services.ts';
import { SettingsError } from './settings.ts';

const GATEWAY_EXPORT_NAMES = ['smsService', 'pushSender'] as const;
type Gateways = Pick<ExternalServices, (typeof GATEWAY_EXPORT_NAMES)[number]>;

/** Loads the deployment's own SMS and push implementations from the file at `modulePath`. */
export async function loadGateways(modulePath: string): Promise<Gateways> {
  const exports = (await import(pathToFileURL(modulePath).href).catch((error: Error) => {
    throw new SettingsError(`GATEWAY_MODULE=${modulePath} failed to load: ${error.message}`);
  })) as Partial<Gateways>;
  const missingNames = GATEWAY_EXPORT_NAMES.filter(
    (name) => typeof exports[name]?.send !== 'function',
  );
  if (missingNames.length > 0) {
    throw new SettingsError(
      `GATEWAY_MODULE=${modulePath} must export ${missingNames.join(' and ')} with a send method`,
    );
  }
  const { smsService, pushSender } = exports as Gateways;
  return { smsService, pushSender };
}
