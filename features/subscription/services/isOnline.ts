import { getNetworkStateAsync } from 'expo-network';

/** On iOS, `isInternetReachable` means only that a network is connected. */
export async function isOnline(): Promise<boolean> {
  const { isInternetReachable, isConnected } = await getNetworkStateAsync();
  return isInternetReachable ?? isConnected ?? false;
}
