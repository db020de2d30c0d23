import { Fragment } from 'react';
import { Screen, ScreenScrollView } from '../../components/common';
import { Button, ListRow, Notice, RowGroup, SectionTitle } from '../../components/ui';

const SECTIONS = [
  {
    title: 'What we keep',
    tint: 'green',
    rows: [
      {
        icon: 'receipt-text-outline',
        title: 'Receipts',
        subtitle: 'Your name, e-mail address and items, kept as tax records.',
      },
      {
        icon: 'truck-outline',
        title: 'Pickups',
        subtitle:
          'Your address, contact details and photos, seen by you and our staff only. We remove location tags from photos.',
      },
      {
        icon: 'map-marker-outline',
        title: 'Location',
        subtitle:
          'The time clock records where you clock in and out. For a receipt we check your position, but don’t keep it.',
      },
      {
        icon: 'creation-outline',
        title: 'Ask',
        subtitle:
          'We don’t store your questions. They reach us without your account, e-mail addresses, phone numbers or street addresses, and with a rough position at most.',
      },
      {
        icon: 'account-outline',
        title: 'Your account',
        subtitle:
          'Your name, e-mail address, photo, application, hours and requests. Deleting it removes your profile and preferences; we keep your shift history, and the receipts, letters, statements and certificates we issued.',
      },
    ],
  },
  {
    title: 'Data credits',
    tint: 'blue',
    rows: [
      {
        icon: 'map-outline',
        title: 'Maps and videos',
        subtitle:
          'Maps come from Google Maps and videos from YouTube. Google’s privacy policy covers both.',
      },
      {
        icon: 'star-outline',
        title: 'Ratings and reviews',
        subtitle: 'Written by each site’s visitors, and imported from an outside places provider.',
      },
      {
        icon: 'home-search-outline',
        title: 'Addresses',
        subtitle:
          'Towns and ZIP codes from the open-source zipcodes project. Streets from public address records.',
      },
      {
        icon: 'format-font',
        title: 'Type and symbols',
        subtitle:
          'Plus Jakarta Sans (SIL Open Font License 1.1). Material Design Icons by Pictogrammers (Apache License 2.0).',
      },
    ],
  },
];

export default function PrivacyScreen({ navigation }) {
  return (
    <Screen title="Privacy and credits">
      <ScreenScrollView>
        <Notice
          tint="green"
          icon="shield-check-outline"
          title="You don’t need an account to donate"
          message="We ask only for what a receipt, a pickup or your account needs."
        />
        {SECTIONS.map(({ title, tint, rows }) => (
          <Fragment key={title}>
            <SectionTitle>{title}</SectionTitle>
            <RowGroup>
              {rows.map((row) => (
                <ListRow key={row.title} tint={tint} {...row} />
              ))}
            </RowGroup>
          </Fragment>
        ))}
        <Button
          variant="secondary"
          label="Contact us"
          onPress={() => navigation.navigate('About')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
