export const notifications = {
  label: 'Notifications',
  blockedHint: 'Turned off in your phone’s settings.',
  permissionTitle: 'Hear about offers first',
  permissionMessage:
    'The first inspector to accept gets the job. Allow notifications to learn of our decision and of new offers.',
  offersMessage: 'The first inspector to accept gets the job.',
  allow: 'Allow notifications',
  reminders: {
    windowTitle: 'A job is due soon',
    windowBody: 'Submit your form on site by {{time}}.',
    proofTitle: 'A form is still waiting to send',
    proofBody:
      'Open Orada with a connection before {{time}}, or you will have to go back to the site.',
  },
};
