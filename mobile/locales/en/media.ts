export const media = {
  title: 'Attachments',
  camera: 'Camera',
  gallery: 'Gallery',
  file: 'File',
  photo: 'Photo',
  numbered: 'Photo {{number}}',
  addPhoto: 'Add photo',
  pending: 'Pending',
  failed: 'Failed',
  removePhoto: 'Remove photo',
  removeQuestion: 'Remove this photo for everyone?',
  removeFile: 'Delete {{name}}',
  removeFileMessage: 'It will be removed for everyone.',
  fileGone: 'The file is no longer on this phone.',
  unreadable: 'This picture cannot be read. Choose a JPEG or PNG photo.',
  waiting_one: 'One file to upload',
  waiting_other: '{{count, number}} files to upload',
  notSent: 'File not sent',
} as const;

export const camera = {
  take: 'Take photo',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  denied: 'The camera is not available',
  chooseInstead: 'Allow it in your phone’s settings, or choose a photo from the gallery.',
  scanTitle: 'Scan a barcode',
  typeInstead:
    'The camera is not available. Type the barcode, or allow the camera in your phone’s settings.',
  typeCode: 'Type the barcode',
  useCode: 'Enter',
} as const;

export const photoEditor = {
  title: 'Edit photo',
  canvas: 'Drawing area',
  rotate: 'Rotate',
  flip: 'Flip',
  undo: 'Undo',
  save: 'Save as new photo',
  inks: { red: 'Red', yellow: 'Yellow', green: 'Green', white: 'White' },
} as const;

export const ocr = {
  scan: 'Scan {{name}}',
  read: 'Read number',
  none: 'No number found',
  which: 'Which number is it?',
  typeInstead: 'Allow it in your phone’s settings, or type the number.',
} as const;
