import { FREE_ANALYSES_PER_MONTH } from '@/domain/allowance';

interface LegalDocument {
  slug: string;
  title: string;
  sections: readonly { heading: string; text: string }[];
}

export const LEGAL_DOCUMENTS: readonly LegalDocument[] = [
  {
    slug: 'terms',
    title: 'Terms of use',
    sections: [
      {
        heading: 'A training aid',
        text: 'Formline compares your reps with each other. Its results are estimates from video. It is not a medical or diagnostic tool, and a row marked OK means that your reps matched, not that your form is safe.',
      },
      {
        heading: 'Lift safely',
        text: 'You decide what to lift and when to stop. Use safeties or a spotter, keep the phone out of your way, and ask a qualified professional about pain or injury. Film other people only with their agreement.',
      },
      {
        heading: 'The free plan',
        text: `Filming, logging and watching your recordings have no limit. ${FREE_ANALYSES_PER_MONTH} analyses are free in each calendar month. A failed analysis is not counted, and deleting a set does not give one back.`,
      },
      {
        heading: 'Formline Pro',
        text: 'Pro is a monthly subscription that removes the limit on analyses. Your store account is charged the price shown before purchase. It renews each month unless you cancel in your store account at least 24 hours before the month ends. The store handles refunds. When Pro ends, your log and reports stay.',
      },
      {
        heading: 'Your data',
        text: 'Your videos and log are yours, and exist only on this phone. They are lost with the phone or when you remove the app, unless you have saved a backup from Settings. A backup includes videos only when you choose so.',
      },
      {
        heading: 'No warranty',
        text: 'Formline is provided as it is, as far as the law allows. Your store’s terms also apply, and nothing here limits your statutory rights.',
      },
    ],
  },
  {
    slug: 'privacy',
    title: 'Privacy',
    sections: [
      {
        heading: 'Nothing is collected',
        text: 'Formline has no account, server, advertising or analytics. Your videos, joint positions and history stay on this phone and are left out of iCloud and Android’s cloud backup. Android can copy your history straight to a new phone when you set it up.',
      },
      {
        heading: 'The camera',
        text: 'The camera runs only on the filming screen. Videos have no sound. A model inside the app estimates where your joints are. There is no face detection or recognition.',
      },
      {
        heading: 'Your library',
        text: 'When you analyse a video from your library, Formline receives only the one that you pick, and keeps a copy with the set.',
      },
      {
        heading: 'Notifications',
        text: 'If you switch it on, this phone itself tells you when a rest ends, and can show your next set on the lock screen. No server is involved.',
      },
      {
        heading: 'Purchases',
        text: 'The App Store or Google Play handles payment under its own privacy policy. Formline keeps only whether Pro is active and until when.',
      },
      {
        heading: 'The error log',
        text: 'When something fails, Formline notes what, when and on which version. The notes hold no sets, weights or videos, and leave this phone only if you share them from Settings.',
      },
      {
        heading: 'Sharing and deleting',
        text: 'A backup or spreadsheet leaves the phone only when you send it, and it is not encrypted. Deleting a set removes its video and results. Delete all data, in Settings, removes everything except Pro and the number of analyses used each month.',
      },
    ],
  },
  {
    slug: 'credits',
    title: 'Credits',
    sections: [
      {
        heading: 'Pose model',
        text: 'BlazePose, from Google’s MediaPipe, under the Apache License 2.0. Formline’s copy has its segmentation output removed.',
      },
      {
        heading: 'Typefaces',
        text: 'Geist, by the Geist Project Authors, and Barlow Semi Condensed, by the Barlow Project Authors, under the SIL Open Font License 1.1.',
      },
      { heading: 'Icons', text: 'Lucide, by the Lucide Contributors, under the ISC License.' },
    ],
  },
];
