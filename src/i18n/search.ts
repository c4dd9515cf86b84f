export const searchStrings = {
  title: 'Search',
  fieldLabel: 'Search all inventories',
  placeholder: 'Name, serial number or tag',
  results: 'Results',
  prompt: {
    title: 'Search every inventory',
    message:
      'Type any part of a name, brand, model, serial number, tag or barcode. Dashes, spaces and accents don’t matter.',
  },
  noMatch: {
    title: 'No assets found',
    message: 'Every word has to match. Check the spelling, or try fewer characters.',
  },
} as const;
