import { useServices } from '../../context/services';
import type { SessionState } from '../../services/session/sessionManager';
import { useStore } from '../useStore';

export function useSessionState(): SessionState {
  return useStore(useServices().sessionManager.state);
}
