export const cameraStrings = {
  camera: 'Camera',
  allPhotosTaken: 'All photos taken',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  shutter: 'Take photo',
  systemCamera: 'System camera',
  mountFailed: 'The camera did not start. Close other apps that use it, then open it again.',
  slotHints: {
    equipment: 'Show the whole unit',
    nameplate: 'Fill the frame with the plate',
    detail: 'Damage, a label or a connection',
  },
  nameplateCheck: {
    question: 'Can you read the serial number?',
    accept: 'Use photo',
  },
  permission: {
    requestTitle: 'Use the camera',
    requestMessage: 'Platemark needs the camera to read labels and barcodes.',
    allow: 'Allow camera',
    deniedTitle: 'Camera access is off',
    deniedMessage: 'Turn it on in Settings to read labels and barcodes.',
    libraryFallback: 'Photos come from your library until you turn it on.',
    openSettings: 'Open Settings',
  },
} as const;
