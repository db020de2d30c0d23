import axios from 'axios';
import { useStore } from 'zustand';
import { TextField } from '../../components/ui';
import { showToast } from '../../stores/toastStore';
import accounts from '../accounts.json';
import ControlGroup from './ControlGroup';

// The server withholds a closed account's code, so the last one seen stands in for its old badge.
const lastCodesByAccount = new Map();

async function fetchBadgeCode(apiUrl, accountName) {
  const { data: session } = await axios.post(`${apiUrl}/sessions`, accounts[accountName]);
  if (session.user.badgeCode) lastCodesByAccount.set(accountName, session.user.badgeCode);
  if (!lastCodesByAccount.has(accountName)) throw new Error('the account is closed');
  return lastCodesByAccount.get(accountName);
}

export default function ScannerControls({ device }) {
  const codeInView = useStore(device.state, (state) => state.codeInView ?? '');
  const showCode = (code) => device.state.setState({ codeInView: code });
  const showBadge = (accountName) =>
    fetchBadgeCode(device.network.apiUrl, accountName).then(showCode, (error) =>
      showToast(`No badge for "${accountName}": ${error.message}`),
    );

  return (
    <>
      <ControlGroup
        title="In front of the camera"
        actions={[
          { label: 'Nothing', isSelected: codeInView === '', onPress: () => showCode('') },
          { label: "Volunteer's badge", onPress: () => showBadge('volunteer') },
          { label: "Member's badge", onPress: () => showBadge('member') },
          { label: 'Unknown code', onPress: () => showCode('https://example.org') },
        ]}
      />
      <TextField label="QR code text" maxLength={200} value={codeInView} onChangeText={showCode} />
    </>
  );
}
