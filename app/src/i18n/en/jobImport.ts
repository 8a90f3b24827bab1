export const jobImport = {
  title: 'Import jobs',
  shared: 'The same for every branch in the list.',
  create_one: 'Create {{count}} job',
  create_other: 'Create {{count}} jobs',
  later: 'Later',
  progressLabel: 'Jobs imported',
  existing_one: '{{count}} job was imported before and is unchanged.',
  existing_other: '{{count}} jobs were imported before and are unchanged.',
  columns: {
    title: 'Title',
    address: 'Address',
    lat: 'Latitude',
    lng: 'Longitude',
    coordinates: 'Coordinates',
  },
  source: {
    title: 'Add the branch list',
    message:
      'Each row becomes a job. It needs a title, an address, a latitude and a longitude, in any order.',
    pickFile: 'Choose an Excel or CSV file',
    pasteLabel: 'Or paste the rows, with their header',
    limits: 'Up to {{rows}} rows and {{size}}\u00a0MB.',
    action: 'Check the list',
  },
  preview: {
    title: 'Check the rows',
    sheet: 'Sheet to import',
    origins: {
      text: 'Pasted rows',
      jobs: 'The branches of the earlier jobs, with their current pins',
    },
    ignoredColumns: 'Columns not used: {{names}}',
    row: 'Row {{rowNumber}}',
    groups: {
      invalid: 'Skipped',
      doubtful: 'To check',
      ready: 'Ready',
    },
    includeDoubtful: 'Import these rows too',
    selected_one: '{{count}} row will be imported.',
    selected_other: '{{count}} rows will be imported.',
    nothingReady: 'No row is ready to import.',
  },
  errors: {
    extra_cells:
      'This row has more cells than the header. Name every column, and put values that contain a comma in quotation marks.',
    title_missing: 'The title is empty.',
    title_too_long: 'The title is longer than {{value}} characters.',
    address_missing: 'The address is empty.',
    address_too_long: 'The address is longer than {{value}} characters.',
    coordinates_missing: 'The latitude or the longitude is empty.',
    coordinates_invalid:
      '“{{value}}” is not a position. Use degrees, such as 40.98412 and 29.02631.',
    coordinates_swapped: 'The latitude and the longitude look swapped: {{value}}.',
    duplicate_row: 'This repeats row {{value}}.',
  },
  warnings: {
    outside_turkiye: 'This point is outside Türkiye.',
    coordinates_imprecise: 'The coordinates are rounded, so the pin may be far from the site.',
  },
  confirm: {
    title_one: 'Create {{count}} job?',
    title_other: 'Create {{count}} jobs?',
    message: 'No offers go out until you send them.',
    total: '{{total}} in total',
    perJob: '{{fee}} for each job',
    action: 'Create',
  },
  phases: {
    creating: {
      title: 'Creating jobs',
      message: 'Keep Orada open until this is finished.',
    },
    created: {
      title: 'Your jobs are ready',
      message: 'Send their offers now, and each inspector gets a single notification.',
    },
    sending: {
      title: 'Sending offers',
      message: 'Keep Orada open until this is finished.',
    },
    finished: {
      title: 'Import complete',
      message: 'Jobs without offers are listed under “Needs action” on the Jobs tab.',
    },
    interrupted: {
      title: 'Paused',
      message: 'Nothing is lost. Resume to continue from here, with no duplicates.',
    },
  },
  stop: {
    title: 'Stop now?',
    creating:
      'The jobs created so far stay. Import the same list with the same dates to add the rest.',
    sending: 'The offers sent so far stay. Send the rest from Jobs, with “Send all”.',
    confirm: 'Stop',
    dismiss: 'Keep going',
  },
};
