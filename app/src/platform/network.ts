import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

export const useIsOnline = create<boolean>(() => true);

// Not `isInternetReachable`: the server may be on a school's own network.
const follow = ({ isConnected }: NetworkState): void => useIsOnline.setState(isConnected !== false, true);

addNetworkStateListener(follow);
void getNetworkStateAsync().then(follow);
