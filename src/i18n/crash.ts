export const crashStrings = {
  title: 'Something went wrong',
  message:
    'Everything you saved is still on this phone. Try again, and if this keeps happening, restart the app.',
} as const;
