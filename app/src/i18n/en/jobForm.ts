export const jobForm = {
  paste: 'Paste',
  clipboardEmpty: 'There is nothing to paste. Copy it first.',
  coordinates: {
    label: 'Coordinates',
    hint: 'Drag the map under the pin, or paste coordinates such as 40.98412, 29.02631.',
    outsideTurkiye: 'This point is outside Türkiye. Check that the latitude comes first.',
    errors: {
      empty: 'Drag the map to place the pin, or enter the coordinates.',
      invalid_format: 'Enter the latitude and then the longitude, such as 40.98412, 29.02631.',
      out_of_range: 'Latitude is at most 90 and longitude at most 180. Check the decimal points.',
    },
  },
};
