export const NO_NETWORK_MESSAGE = {
  title: 'Connect to Wi-Fi or join a hotspot',
  message: 'Both phones need the same network. It\u00A0doesn’t need internet.',
};

export const UNSUPPORTED_NETWORK_MESSAGE = {
  title: 'This network can’t link the phones.',
  message: 'Turn on the hotspot on one phone, and join it from the other.',
};
