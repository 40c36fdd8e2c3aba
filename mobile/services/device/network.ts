import NetInfo from '@react-native-community/netinfo';

export type Network = {
  /** Tells at once, and on each change, whether there is a connection. Gives a way to stop. */
  watch(listener: (isConnected: boolean) => void): () => void;
};

// Left on, the reachability check would call a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
