import { useOpenContentLink } from '../../hooks/content/useOpenContentLink';
import { useOpenDirections } from '../../hooks/useOpenUrl';
import { ListRow, RowGroup, SectionTitle } from '../ui';

/** Returns a tel: URL for the digits before any extension, as in "555-0100 ext. 2". */
function getPhoneUrl(phone) {
  const [number] = phone.split(/[a-z#]/i);
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

export default function ContactSection({ organization: { email, phone, website, warehouse } }) {
  const openLink = useOpenContentLink();
  const openDirections = useOpenDirections();

  if (!email && !phone && !website && !warehouse) return null;
  return (
    <>
      <SectionTitle>Get in touch</SectionTitle>
      <RowGroup>
        {Boolean(email) && (
          <ListRow
            icon="email-outline"
            title="E-mail"
            subtitle={email}
            onPress={() => openLink(`mailto:${email}`)}
          />
        )}
        {Boolean(phone) && (
          <ListRow
            icon="phone-outline"
            tint="blue"
            title="Call"
            subtitle={phone}
            onPress={() => openLink(getPhoneUrl(phone))}
          />
        )}
        {Boolean(website) && (
          <ListRow
            icon="web"
            tint="violet"
            title="Website"
            subtitle={website}
            onPress={() => openLink(website)}
          />
        )}
        {warehouse && (
          <ListRow
            icon="warehouse"
            tint="copper"
            title={warehouse.name}
            subtitle={warehouse.address}
            onPress={() => openDirections(warehouse)}
          />
        )}
      </RowGroup>
    </>
  );
}
