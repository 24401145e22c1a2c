import NetInfo from '@react-native-community/netinfo';
import { SERVER_ADDRESS } from './server-address';

/** Tells when the device joins or leaves a network. Whether the server answers is asked apart. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // Left alone, NetInfo polls a Google address.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_ADDRESS}/health`,
    reachabilityShouldRun: () => false,
  });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
