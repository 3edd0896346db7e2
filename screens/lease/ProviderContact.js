import { getAdapters } from '../../adapters/registry';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { showErrorToast } from '../../components/Toasts';

function listContacts({ contact_phone: phone, contact_email: email, contact_url: url }) {
  return [
    phone && {
      icon: 'call-outline',
      title: 'Call',
      subtitle: phone,
      url: `tel:${phone.replace(/[^\d+]/g, '')}`,
    },
    email && { icon: 'mail-outline', title: 'Email', subtitle: email, url: `mailto:${email}` },
    url && {
      icon: 'globe-outline',
      title: 'Website',
      subtitle: url.replace(/^https?:\/\//, ''),
      url,
    },
  ].filter(Boolean);
}

function openContact(url) {
  getAdapters()
    .system.openUrl(url)
    .catch(() => showErrorToast('This phone has no app that can open that.'));
}

/** A row for each way to reach `provider`, or nothing when it has given none. */
export default function ProviderContact({ provider, isAccent }) {
  const contacts = listContacts(provider);
  if (contacts.length === 0) return null;
  return (
    <RowGroup isAccent={isAccent}>
      {contacts.map(({ url, ...rowProps }) => (
        <ListRow key={url} role="link" {...rowProps} onPress={() => openContact(url)} />
      ))}
    </RowGroup>
  );
}
