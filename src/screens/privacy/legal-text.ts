export type LegalSection = { title: string; paragraphs: string[] };

/** The store answers in docs/release.md restate this policy, so change both together. */
export const PRIVACY_POLICY: LegalSection[] = [
  {
    title: 'What stays on your device',
    paragraphs: [
      'Your favorites, swipes, notes, pantry, plan, shopping list, timers and settings are saved only on this device. The app sends them nowhere unless you share a list or export your data.',
      'Android’s cloud backup and phone-to-phone transfer are turned off for this app. On an iPhone or iPad, your own iCloud or computer backup includes its data. You can leave the app out in your iCloud backup settings.',
      'To erase everything, delete the app, or clear this site’s data in your browser.',
    ],
  },
  {
    title: 'What uses the internet',
    paragraphs: [
      'The app downloads recipes and pictures from our recipe host. Like any website, the host sees your IP address and the kind of device or browser. The app adds no cookie or identifier.',
      'Everyone downloads the same set, so the host doesn’t learn what you save or plan. On your first visit to the web version, it also sees the link you opened and the first pictures shown.',
    ],
  },
  {
    title: 'Purchases',
    paragraphs: [
      'Google Play or the App Store takes the payment under its own privacy policy. The app asks the store whether you have Pro and keeps the answer on this device. It never sees your name or payment details.',
    ],
  },
  {
    title: 'Alerts, microphone and speech',
    paragraphs: [
      'Timer alerts are scheduled on your device, not sent from a server.',
      'The microphone is used only while you have voice control on in Cook Mode. Commands are recognized on your device, and no audio is kept or sent. The web version never uses the microphone.',
      'Steps are read aloud by your device’s speech engine. If you have chosen an online voice on Android, that engine may send the step’s text to its maker.',
    ],
  },
  {
    title: 'Questions',
    paragraphs: ['Write to the developer contact shown on the app’s store page.'],
  },
];

export const TERMS_OF_USE: LegalSection[] = [
  {
    title: 'Cook with care',
    paragraphs: [
      'The app is for your personal use and comes as is, as far as the law allows. The recipes are model-written and not kitchen-tested, and fryers differ. Follow your fryer’s manual, stay nearby and check doneness with a thermometer. Your device can delay or silence an alert.',
      'Nutrition, diet and allergen information is an estimate, not medical advice. Always read the labels.',
    ],
  },
  {
    title: 'Pro',
    paragraphs: [
      'A subscription is charged to your store account and renews automatically until you cancel it there, at least 24 hours before the period ends. Deleting the app or buying lifetime Pro doesn’t cancel it. Lifetime Pro is one payment. Refunds follow the store’s rules.',
      'On an iPhone or iPad, Apple’s standard Licensed Application End User License Agreement also applies.',
    ],
  },
];
