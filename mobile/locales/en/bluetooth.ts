export const bluetooth = {
  title: 'Bluetooth devices',
  printer: {
    name: 'Receipt printer',
    pair: 'Pair a printer',
    hint: 'Without one, receipts are PDFs.',
    test: 'Test print',
    noneFound:
      'Nothing was found. Switch the printer on and bring it close. It must support Bluetooth Low Energy.',
    unsuited: '{{name}} is not a receipt printer.',
  },
  scanner: {
    name: 'Barcode scanner',
    pair: 'Pair a scanner',
    hint: 'One that types like a keyboard works without this.',
    test: 'Test scanner',
    noneFound:
      'Nothing was found. Switch the scanner on and bring it close. It must support Bluetooth Low Energy.',
    unsuited:
      '{{name}} sends no barcodes this way. If it types like a keyboard, pair it in the phone’s own settings.',
  },
  access: {
    off: 'Bluetooth is off.',
    denied: 'Shelfround is not allowed to use Bluetooth.',
    noLocation: 'This phone finds Bluetooth devices only if Shelfround may use its location.',
    locationOff: 'Turn on location. This phone needs it to find Bluetooth devices.',
    unsupported: 'This phone has no Bluetooth Low Energy.',
  },
  allow: 'Open settings',
  outOfReach: '{{name}} is out of reach.',
  searching: 'Looking for devices nearby…',
  searchAgain: 'Search again',
  connecting: 'Connecting…',
  forget: 'Forget {{name}}',
  paper: '{{width}} mm',
  scanAnything: 'Connected. Scan any barcode.',
  codeRead: 'Read {{code}}',
  testLetters: 'Café Müller 12,50 €',
  testLeft: 'Left edge',
  testRight: 'Right edge',
} as const;

export const receipts = {
  one: 'Receipt',
  print: 'Print',
  printed: 'Sent to the printer',
  share: 'Share',
  sharePdf: 'Share as PDF',
  copy: 'COPY',
  servedBy: 'Served by {{name}}',
  noPrinter: 'No printer is paired.',
  savedAsPdf: '{{cause}} A PDF was made instead.',
} as const;

export const scanning = {
  scan: 'Scan a barcode',
  unknown: 'No product has the barcode {{code}}.',
  which: 'Which product?',
  shared: 'These share the barcode {{code}}.',
} as const;
