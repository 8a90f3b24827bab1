export const submissionRefusals = {
  answers_invalid: 'Some answers are missing or not valid. Check the form and submit it again.',
  answers_too_large:
    'A form can hold up to {{limit}}\u00a0kB of answers. Shorten the longest ones.',
  assignment_closed: 'This job is closed, so nothing more can be sent for it.',
  assignment_photo_limit:
    'This job has reached its limit of {{limit}} photos. Submit the form, then try this photo again.',
  fix_before_return:
    'Your location was checked before the form was returned. Go to the site and submit it again.',
  form_already_received:
    'An earlier version of this form has already arrived. Your later changes stay on this phone.',
  inspector_suspended:
    'Your account was suspended when this form was submitted. Your answers and photos stay on this phone.',
  location_mismatch:
    'Your position could not be confirmed at the site. Go to the site and submit again.',
  low_accuracy: 'Your position was not accurate enough. Move to an open area and submit again.',
  mocked_fix:
    'Your phone reported a simulated location. Turn off any mock location app and submit again.',
  photo_file_missing: 'This photo is no longer on this phone and was not sent. Take it again.',
  photo_has_metadata:
    'This photo contains hidden details that cannot be stored. Delete it and take it again.',
  photo_mismatch: 'A photo file is damaged. Delete the photo and take it again.',
  photo_not_jpeg: 'This file is not a supported photo. Delete it and take it again.',
  photo_store_refused: 'This photo could not be stored. It is safe on this phone, so try again.',
  photo_too_large: 'A photo can be up to {{limit}}\u00a0MB. Delete this one and take it again.',
  proof_damaged:
    'The saved location check could not be read. Your answers and photos are safe. Go to the site and submit again.',
  proof_expired:
    'The form was not sent within 24 hours of the location check. Your answers and photos are safe. Go to the site and submit again.',
  stale_fix:
    'Your position was out of date. Check your phone’s date and time, then submit again at the site.',
  submission_photo_limit: 'A form can have up to {{limit}} photos. Delete some and submit again.',
  window_ended:
    'The visit window had ended when you submitted. Check your phone’s date and time, or ask the agency for more time.',
  window_not_started:
    'The visit window had not started when you submitted. Check your phone’s date and time, and submit again during the window.',
};
