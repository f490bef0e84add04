import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useConnection } from '../session';

// Its own check would call a third party, and only Battigia's server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Goes offline the moment the network does, and asks the server the moment it returns. */
export function useNetworkWatch() {
  const { reachability } = useConnection();

  useEffect(() => {
    const stopListening = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) reachability.deny();
      else if (!reachability.isReachable.get()) reachability.doubt();
    });
    return () => {
      stopListening();
      reachability.stop();
    };
  }, [reachability]);
}
