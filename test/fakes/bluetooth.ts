/** One device that both prints and scans. It drops the connection after `failsAt` bytes. */
export function fakeBluetooth({ mtu = 185, failsAt = Infinity } = {}) {
  const fake = {
    state: 'ready',
    chunks: [],
    listeners: [],
    drop: () => undefined,
    access: async () => fake.state,
    async connect() {
      let sent = 0;
      const ended = new Promise((resolve) => (fake.drop = resolve));
      const write = async (bytes) => {
        if ((sent += bytes.length) > failsAt) throw new Error('Device was disconnected');
        fake.chunks.push(Buffer.from(bytes));
      };
      fake.listeners = [];
      const channels = [
        // Writing here would rename the device.
        { service: '00001800-0000', uuid: '00002a00-0000', write: async () => undefined },
        { service: 'vendor', uuid: 'firmware', write: async () => undefined },
        {
          service: '000018f0-0000',
          uuid: '00002af1-0000',
          write,
          listen: (listener) => fake.listeners.push(listener),
        },
      ];
      return { mtu, channels, ended, close: async () => fake.drop() };
    },
  };
  return fake;
}
