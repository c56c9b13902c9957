import { healthEndpoint } from '@inlay/core/api/health';
import { callEndpoint } from '@/utils/apiClient';

export function checkHealth() {
  return callEndpoint(healthEndpoint, {});
}
