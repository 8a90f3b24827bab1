export const privacy = {
  title: 'Privacy notice',
  heading: 'How Orada uses your data',
  introduction:
    'Given under Article 10 of the Personal Data Protection Law No. 6698 (KVKK). Version {{version}}.',
  sections: {
    controller: {
      title: 'Who is responsible',
      paragraphs: [
        'The data controller is the agency that operates Orada, reviews your application and pays you. Its contact details are at the end of this notice.',
      ],
    },
    data: {
      title: 'What we collect, and how',
      paragraphs: [
        'From what you enter: your name, e-mail address, phone number, city, kinds of work, expertise, home location, travel distance, IBAN, form answers and photos.',
        'From your use of the app: your offers, jobs and earnings, administrators’ decisions, the time of your consents, your language, a random identifier of this installation, and crash reports without your name or contact details.',
        'To limit sign-in attempts, we keep your e-mail and IP addresses for about a day in a hashed form.',
      ],
    },
    location: {
      title: 'Your location',
      paragraphs: [
        'Orada reads your position only while it is open, never in the background. Distances to jobs are calculated on your phone.',
        'We store a position only when you set your home location and when you submit a form. Location data inside a photo is removed before it is uploaded.',
      ],
    },
    purposes: {
      title: 'Why, and on what legal basis',
      paragraphs: [
        'To assess your application, offer you jobs, review your work and pay you: making and performing a contract (Article 5/2-c).',
        'To keep payment records: legal obligation (5/2-ç). To secure sign-in and fix faults: legitimate interest (5/2-f).',
        'For your location and payment details we also ask for your explicit consent (5/1). You can withdraw it by deleting your account.',
      ],
    },
    recipients: {
      title: 'Who receives it',
      paragraphs: [
        'The agency’s administrators see your profile and your work. Client companies receive approved answers, photos and the proof of your visit, without your contact or payment details.',
        'Your IBAN is stored encrypted. An administrator sees it in full only in the payment file for the bank, together with your name and the amount.',
        'Google (sign-in, hosting and maps), Bugsnag (crash reports) and an e-mail provider process data for us, also on servers outside Türkiye. Public authorities receive data where the law requires it. We do not sell your data or use it for advertising.',
      ],
    },
    retention: {
      title: 'How long we keep it',
      paragraphs: [
        'Until you delete your account, which you can do in the app whenever no approved earning is unpaid.',
        'Deletion erases your profile, IBAN, notifications, unapproved forms and photos, and your data on this phone. Approved reports, paid earnings and the history of offers and jobs remain, without your name or contact details.',
      ],
    },
    rights: {
      title: 'Your rights',
      paragraphs: [
        'Under Article 11 you may ask whether and why your data is processed and who has received it, have it corrected or erased and have those recipients told, object to a result reached only by automated analysis, and claim compensation for unlawful processing.',
        'You can correct or delete your data in the app. For anything else, write to the agency, which must answer within 30 days. After that you may complain to the Personal Data Protection Board.',
      ],
    },
  },
};
