import { DELETED_RETENTION_DAYS } from '../../types/limits';

interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; text: string }[];
}

/** Keep this in agreement with docs/privacy.md. */
const PRIVACY: LegalDocument = {
  title: 'Privacy',
  summary:
    'Otolog has no account, no ads, no analytics and no tracking. Your records leave this phone only when you share, export or sync them.',
  sections: [
    {
      heading: 'On your phone',
      text: 'Profiles, Checks, photos, videos, marks and voice notes are kept in Otolog’s private storage, along with your settings, your subscription status and the name and model of your otoscope. They are left out of your phone’s automatic backups. Removing the app removes them.',
    },
    {
      heading: 'Your otoscope',
      text: 'The picture travels straight from the otoscope to your phone over the otoscope’s own Wi-Fi. Otolog doesn’t encrypt that link, and many otoscopes let anyone nearby join it, so switch yours off when you finish.',
    },
    {
      heading: 'Sharing and backup files',
      text: 'What you share, export or save as a backup file goes only where you send it. These copies are not encrypted, and deleting something in Otolog doesn’t delete them. Location is removed from photos and videos that you import.',
    },
    {
      heading: 'Sync',
      text: 'Sync is off until you turn it on, and until then Otolog never contacts its server. With sync on, profile names, Checks with their notes, photos, videos, marks and voice notes are stored on Otolog’s server. They are encrypted on the way, but not end to end, so whoever runs the server could read them.\n\nThe server knows your library by a random key, not by an email address or phone number. That key is kept in your iCloud account or by Google Play services. The server also sees your IP address, a random number for each installation and, when you link devices, their model names and when each last synced.',
    },
    {
      heading: 'Deleting',
      text: `What you delete stays in Recently deleted for ${DELETED_RETENTION_DAYS} days, or until you choose Delete now. Synced files and text remain on the server for up to ${DELETED_RETENTION_DAYS} days after the deletion reaches it. A marker without them stays, so that your other devices learn of the deletion.\n\nTurning sync off leaves your synced library on the server. Delete synced data, in Settings, removes all of it.`,
    },
    {
      heading: 'Payments',
      text: 'Apple or Google handles your subscription. Otolog never sees your payment details, and sends none of your records to the store.',
    },
    {
      heading: 'Permissions',
      text: 'Local network and nearby Wi-Fi access are used to reach your otoscope. Some phones ask for location before they show a Wi-Fi name; Otolog never reads your position. The microphone is on only while you record a voice note or a narration. Photos access is used only for what you import or export.',
    },
  ],
};

const TERMS: LegalDocument = {
  title: 'Terms',
  summary:
    'Otolog lets you view a compatible Wi-Fi otoscope and keep your own records. These terms apply when you use it.',
  sections: [
    {
      heading: 'Not a medical device',
      text: 'Otolog is for general observation and recording. It doesn’t diagnose, treat or interpret images. With pain, bleeding, hearing changes or any other concern, stop and see a professional. Follow your otoscope’s own safety instructions.',
    },
    {
      heading: 'Compatibility',
      text: 'Otolog is independent of every otoscope maker. Whether an otoscope works depends on its model and firmware, not its brand. The connection check is free, so run it before you subscribe.',
    },
    {
      heading: 'What is free',
      text: 'Live View, unlimited photos and videos, one profile, sharing, exporting and backup files work without paying.',
    },
    {
      heading: 'Otolog Plus',
      text: 'Otolog Plus is a monthly or yearly subscription, charged to your App Store or Google Play account at the price shown when you confirm. It renews automatically for the same period until you cancel.\n\nCancel in your store account at least 24 hours before the period ends; Plus then lasts to the end of that period. Removing the app doesn’t cancel it. Refunds are handled by the store, whose terms also apply.',
    },
    {
      heading: 'When a subscription ends',
      text: 'You can still capture, view, play, export and delete in every profile you have. New profiles, marks, voice notes, comparisons, narrations and reports are locked, and sync pauses.',
    },
    {
      heading: 'Your records',
      text: 'Your records are yours. Record other people only with their permission, or as their parent or guardian. Without sync or a backup file, they exist only on this phone and can’t be recovered if it is lost. Sync needs the internet, has storage limits and may sometimes be unavailable.',
    },
  ],
};

export const LEGAL_DOCUMENTS = { privacy: PRIVACY, terms: TERMS };
